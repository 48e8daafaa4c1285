import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme';
import { useStyles } from './styles';

const STRIPE_PITCH = 10;
const STRIPE_WIDTH = 3.5;
const MAX_SIDE = 600;

// One path that the viewport clips: react-native-svg rasterises a <Pattern> on
// Android, which blurs it.
const STRIPES_PATH = Array.from(
  { length: (2 * MAX_SIDE) / STRIPE_PITCH },
  (_, index) => `M${index * STRIPE_PITCH} -5l-${MAX_SIDE} ${MAX_SIDE}`,
).join('');

/** Fills its parent with green diagonal stripes. */
export function Hatching() {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <Path
          d={STRIPES_PATH}
          stroke={colors.hatching}
          strokeWidth={STRIPE_WIDTH}
        />
      </Svg>
    </View>
  );
}
