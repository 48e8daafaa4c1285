import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/template';
import { usePlatform } from '@/store';

export function useLinkActions(album) {
  const { t } = useTranslation('share');
  const { clipboard, shareSheet } = usePlatform();
  const showToast = useToast();

  async function copyLink({ url }) {
    await clipboard.setString(url);
    showToast(t('copied'));
  }

  // The message omits the password, so that forwarding it gives no access.
  async function sendLink({ url }) {
    const message = t('message', { albumTitle: album.title });
    try {
      await shareSheet.shareLink({ url, message });
    } catch {
      showToast(t('sendFailed'), { isError: true });
    }
  }

  return { copyLink, sendLink };
}
