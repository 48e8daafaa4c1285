import { View } from 'react-native';
import { useTheme } from '@/theme';

const STROKE_WIDTH = 2.4;

/** Draws a Lucide `icon`. It is decorative: its control carries the label. */
export function Icon({ icon: LucideIcon, size = 20, color = 'text', style }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={style}>
      <LucideIcon
        size={size}
        color={colors[color]}
        strokeWidth={STROKE_WIDTH}
      />
    </View>
  );
}
