import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { useConfirm, useErrorToast } from '@/components/template';
import { useSignOutMutation } from '@/services';
import { useStores } from '@/store';

export function SignOutButton() {
  const { t } = useTranslation('settings');
  const { uploadQueue } = useStores();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const signOut = useSignOutMutation();

  async function confirmAndSignOut() {
    const count = uploadQueue.unfinishedCount;
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message:
        count > 0
          ? t('signOut.unfinishedUploads', { count })
          : t('signOut.message'),
      confirmLabel: t('signOut.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // Not `onError`, which does not run once this screen has unmounted.
      signOut.mutateAsync().catch(showErrorToast);
    }
  }

  return (
    <Button
      variant="destructive"
      icon={LogOut}
      label={t('signOut.label')}
      isBusy={signOut.isPending}
      onPress={confirmAndSignOut}
    />
  );
}
