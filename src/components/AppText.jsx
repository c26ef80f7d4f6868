import {createContext, useContext} from 'react';
import {StyleSheet, Text} from 'react-native';
import {MAX_FONT_SCALES, typography, useTheme} from '../theme';

/** False inside a picture, whose text keeps its size. */
export const FontScalingContext = createContext(true);

/** `variant` is a key of `typography`, and `color` is a theme color token. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}) {
  const {colors} = useTheme();

  return (
    <Text
      allowFontScaling={useContext(FontScalingContext)}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});
