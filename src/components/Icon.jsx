import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import {useTheme} from '../theme';

/** A decorative glyph. `color` is a theme color token. */
export const Icon = memo(function Icon({name, size = 20, color = 'text'}) {
  const {colors} = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
});
