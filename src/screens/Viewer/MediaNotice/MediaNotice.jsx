import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Spinner, Text } from '@/components/atoms';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useStyles } from './styles';

/** A message over a photo or poster. Without `icon` it shows a spinner. */
export function MediaNotice({ icon, message, onRetry }) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <View role="status" style={styles.notice}>
      <View style={styles.summary}>
        {icon ? <Icon icon={icon} /> : <Spinner />}
        <Text variant="bodyBold" style={styles.message}>
          {message}
        </Text>
      </View>
      {onRetry && (
        <Button variant="link" label={t('retry')} onPress={onRetry} />
      )}
    </View>
  );
}
