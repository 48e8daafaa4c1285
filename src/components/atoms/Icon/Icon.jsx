import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '@/theme';

const STROKE_WIDTH = 2.4;
const DEFAULT_MAX_FONT_SCALE = 1.5;

/**
 * Draws a Lucide `icon`. It is decorative: its control carries the label.
 * `size` grows with the system text size, up to `maxFontScale` times.
 * `isOnFirstLine` centres it on the first line of the body text beside it.
 */
export function Icon({
  icon: LucideIcon,
  size = 20,
  maxFontScale = DEFAULT_MAX_FONT_SCALE,
  isOnFirstLine = false,
  color = 'text',
  style,
}) {
  const { colors, typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), maxFontScale);
  const lineStyle = isOnFirstLine && {
    height: typography.body.lineHeight * fontScale,
    justifyContent: 'center',
  };

  return (
    <View aria-hidden style={[lineStyle, style]}>
      <LucideIcon
        size={Math.round(size * scale)}
        color={colors[color]}
        strokeWidth={STROKE_WIDTH}
      />
    </View>
  );
}
