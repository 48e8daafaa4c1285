import { View } from 'react-native';
import { Text } from '@/components/atoms';
import { useStyles } from './styles';

/**
 * Shows the strings `details` with dots between them, wrapping between two
 * details. The dot of a detail that starts a line is outside the clipped frame.
 */
export function DetailList({ details }) {
  const styles = useStyles();

  return (
    <View accessible aria-label={details.join(', ')} style={styles.detailFrame}>
      <View style={styles.detailList}>
        {details.map((detail, index) => (
          <View key={index} style={styles.detail}>
            <Text
              aria-hidden
              isCentered
              color="textMuted"
              style={styles.separator}
            >
              ·
            </Text>
            <Text color="textMuted" style={styles.detailText}>
              {detail}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
