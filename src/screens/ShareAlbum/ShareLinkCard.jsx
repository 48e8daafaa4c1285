import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/atoms';
import { useConfirm, useToast } from '@/components/template';
import { useRevokeShareLinkMutation } from '@/services';
import { useIsOffline } from '@/store';
import { getErrorMessage } from '@/utils/errors';
import { useFormatters } from '@/utils/useFormatters';
import { countDaysUntil } from './linkExpiry';
import { useStyles } from './styles';
import { useLinkActions } from './useLinkActions';

const MAX_RELATIVE_DAY_COUNT = 7;

function describeExpiry(t, formatDate, expiresAt) {
  const dayCount = countDaysUntil(expiresAt, new Date());
  if (dayCount > MAX_RELATIVE_DAY_COUNT) {
    return t('endsOn', { date: formatDate(expiresAt) });
  }
  if (dayCount > 1) {
    return t('endsInDays', { count: dayCount });
  }
  return t(dayCount === 1 ? 'endsTomorrow' : 'endsToday');
}

export function ShareLinkCard({ album, shareLink }) {
  const { t } = useTranslation('share');
  const styles = useStyles();
  const { formatDate, formatTime } = useFormatters();
  const isOffline = useIsOffline();
  const confirm = useConfirm();
  const showToast = useToast();
  const { copyLink, sendLink } = useLinkActions(album);
  const revocation = useRevokeShareLinkMutation(album.id);
  const createdAt = new Date(shareLink.createdAt);

  async function revokeLink() {
    const isConfirmed = await confirm({
      title: t('revokeDialog.title'),
      message: t('revokeDialog.message'),
      confirmLabel: t('revoke'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await revocation.mutateAsync(shareLink.id);
      showToast(t('revoked'));
    } catch (error) {
      showToast(t('revokeFailed', { reason: getErrorMessage(t, error) }), {
        isError: true,
      });
    }
  }

  return (
    <View style={styles.card}>
      <View accessible>
        <Text variant="bodyBold">
          {describeExpiry(t, formatDate, new Date(shareLink.expiresAt))}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('created', {
            date: formatDate(createdAt),
            time: formatTime(createdAt),
          })}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          isCompact
          icon={Copy}
          label={t('copy')}
          onPress={() => copyLink(shareLink)}
          style={styles.action}
        />
        <Button
          isCompact
          icon={Send}
          label={t('send')}
          onPress={() => sendLink(shareLink)}
          style={styles.action}
        />
        <Button
          isCompact
          variant="destructive"
          label={t('revoke')}
          isBusy={revocation.isPending}
          isDisabled={isOffline}
          onPress={revokeLink}
          style={styles.action}
        />
      </View>
    </View>
  );
}
