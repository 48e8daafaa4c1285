import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/atoms/Icon/Icon';
import { Text } from '@/components/atoms/Text/Text';
import { useEntranceStyle, useWindowLayout } from '@/theme';
import { useStyles } from './styles';

const ENTRANCE_OFFSET_Y = -12;
const HEADER_CLEARANCE = 66;
// At this scale, the clearance covers a Header whose title has two lines.
const MAX_CLEARANCE_SCALE = 1.45;

/** Sits under the header, where neither the keyboard nor a footer can cover it. */
export function Toast({ message, isError, isExiting }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowLayout();
  const scale = Math.min(Math.max(fontScale, 1), MAX_CLEARANCE_SCALE);
  const top = insets.top + HEADER_CLEARANCE * scale;
  const entranceStyle = useEntranceStyle(ENTRANCE_OFFSET_Y, isExiting);

  return (
    <Animated.View style={[styles.layer, { top }, entranceStyle]}>
      <View accessible role="status" style={styles.toast}>
        <View style={[styles.badge, isError && styles.errorBadge]}>
          <Icon
            icon={isError ? TriangleAlert : Check}
            color={isError ? 'onDanger' : 'onPrimary'}
          />
        </View>
        <Text variant="bodyBold" color="background" style={styles.message}>
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}
