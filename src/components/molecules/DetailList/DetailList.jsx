import { View } from 'react-native';
import { Text } from '@/components/atoms/Text/Text';
import { useWindowLayout } from '@/theme';
import { useStyles } from './styles';

const SEPARATOR_WIDTH = 12;

/**
 * Shows the strings `details` with dots between them, and wraps between two
 * details. The dot of a detail that starts a line is outside the clipped frame.
 */
export function DetailList({ details }) {
  const styles = useStyles();
  const separatorWidth = SEPARATOR_WIDTH * useWindowLayout().fontScale;

  return (
    <View accessible aria-label={details.join(', ')} style={styles.frame}>
      <View style={[styles.list, { marginLeft: -separatorWidth }]}>
        {details.map((detail, index) => (
          <View key={index} style={styles.detail}>
            <Text
              aria-hidden
              isCentered
              color="textMuted"
              style={[styles.text, { width: separatorWidth }]}
            >
              ·
            </Text>
            <Text color="textMuted" style={[styles.text, styles.wrappingText]}>
              {detail}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
