import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button, Switch, Text } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { usePlatform, useStores } from '@/store';
import { useStyles } from './styles';

export const NotificationsRow = observer(function NotificationsRow() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { permissions } = usePlatform();
  const { notificationSettings } = useStores();
  const { isEnabled, isBlockedBySystem } = notificationSettings;

  async function openSystemSettings() {
    // Saves the choice, so that granting the permission is all that remains.
    notificationSettings.setPreference(true);
    await permissions.openSettings();
  }

  return (
    <ListRow
      title={t('notifications.title')}
      subtitle={!isBlockedBySystem && t('notifications.description')}
      trailing={
        <Switch
          value={isEnabled}
          accessibilityLabel={t('notifications.title')}
          onValueChange={value => notificationSettings.setEnabled(value)}
        />
      }
    >
      {isBlockedBySystem && (
        <>
          <Text color="textMuted" style={styles.status}>
            {t('notifications.blocked')}
          </Text>
          <Button
            variant="link"
            label={t('notifications.openSettings')}
            onPress={openSystemSettings}
            style={styles.link}
          />
        </>
      )}
    </ListRow>
  );
});
