import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Icon } from '@/components/atoms/Icon/Icon';
import { Text } from '@/components/atoms/Text/Text';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useStyles } from './styles';

export function ErrorMessage({ message, advice, style }) {
  const styles = useStyles();
  useAnnouncement(advice ? `${message}. ${advice}` : message);

  return (
    <View accessible role="alert" style={[styles.row, style]}>
      <Icon isOnFirstLine icon={TriangleAlert} color="danger" />
      <View style={styles.texts}>
        <Text variant="bodyBold" color="danger">
          {message}
        </Text>
        {advice ? <Text>{advice}</Text> : null}
      </View>
    </View>
  );
}
