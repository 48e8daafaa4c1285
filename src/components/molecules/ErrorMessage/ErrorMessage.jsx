import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from '@/components/atoms/Icon/Icon';
import { Text } from '@/components/atoms/Text/Text';
import { useStyles } from './styles';

export function ErrorMessage({ message, advice, style }) {
  const styles = useStyles();

  // VoiceOver has no live regions, so role="alert" alone is not spoken.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      advice ? `${message}. ${advice}` : message,
    );
  }, [message, advice]);

  return (
    <View accessible role="alert" style={[styles.row, style]}>
      <Icon icon={TriangleAlert} color="danger" />
      <View style={styles.texts}>
        <Text variant="bodyBold" color="danger">
          {message}
        </Text>
        {advice ? <Text>{advice}</Text> : null}
      </View>
    </View>
  );
}
