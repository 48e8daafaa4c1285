import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/atoms';
import { Field, Sheet } from '@/components/molecules';
import { HomeNetworkNotice } from './HomeNetworkNotice';
import { useStyles } from './styles';
import { useLinkActions } from './useLinkActions';

/** Shows a link right after its creation, the last time its password is known. */
export function NewLinkSheet({ album, shareLink, onClose }) {
  const { t } = useTranslation('share');
  const styles = useStyles();
  const { copyLink, sendLink } = useLinkActions(album);

  return (
    <Sheet
      title={t('ready.title')}
      onClose={onClose}
      footer={
        <View style={styles.sheetActions}>
          <Button
            icon={Copy}
            label={t('copy')}
            accessibilityLabel={t('ready.copy')}
            onPress={() => copyLink(shareLink)}
            style={styles.action}
          />
          <Button
            variant="primary"
            icon={Send}
            label={t('send')}
            accessibilityLabel={t('ready.send')}
            onPress={() => sendLink(shareLink)}
            style={styles.action}
          />
        </View>
      }
    >
      <Field label={t('ready.link')}>
        <Text selectable variant="bodyBold" style={styles.credential}>
          {shareLink.url}
        </Text>
      </Field>
      <Field label={t('password')} hint={t('ready.passwordHint')}>
        <Text selectable variant="input" style={styles.credential}>
          {shareLink.password}
        </Text>
      </Field>
      <HomeNetworkNotice url={shareLink.url} />
    </Sheet>
  );
}
