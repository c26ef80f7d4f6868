import {createContext, useContext} from 'react';
import {DARK_COLORS, LIGHT_COLORS} from './colors';

export const LIGHT_THEME = {isDark: false, colors: LIGHT_COLORS};
export const DARK_THEME = {isDark: true, colors: DARK_COLORS};

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme() {
  return useContext(ThemeContext);
}
