import { Text as NativeText } from 'react-native';
import { useTheme } from '@/theme';
import { useStyles } from './styles';

// Large type scales less than body text, as system titles do, so that a long
// word still fits on one line at 200%.
const MAX_FONT_SCALES = {
  display: 1.1,
  title: 1.3,
  headline: 1.4,
  heading: 1.6,
  subheading: 1.6,
};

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
