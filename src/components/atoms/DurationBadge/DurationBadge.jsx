import Hourglass from 'lucide-react-native/icons/hourglass';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { formatDuration } from '@homeroll/common/formatDuration';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

const MAX_FONT_SCALE = 1.2;

/** Marks a grid cell as a video. It positions itself bottom left. */
export function DurationBadge({ durationSec, isProcessing = false }) {
  const styles = useStyles();

  return (
    <View style={styles.badge}>
      <Icon
        icon={isProcessing ? Hourglass : Play}
        size={11}
        maxFontScale={MAX_FONT_SCALE}
        color="viewerText"
      />
      <Text
        variant="captionBold"
        color="viewerText"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {formatDuration(durationSec ?? 0)}
      </Text>
    </View>
  );
}
