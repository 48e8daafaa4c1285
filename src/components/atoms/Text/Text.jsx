import { Text as NativeText } from 'react-native';
import { MAX_FONT_SCALES, useTheme } from '@/theme';
import { useStyles } from './styles';

/** `variant` is a key of theme.typography; `color` is a key of theme.colors. */
export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}
