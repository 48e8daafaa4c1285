import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/molecules';
import { useLibraryPermissionQuery } from '@/services';
import { usePlatform } from '@/store';
import { useStyles } from './styles';

/** Shows only while the system lets the app read a part of the library. */
export function LimitedAccessNotice({ onAccessChange }) {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  const { permissions } = usePlatform();
  const { data: status, refetch } = useLibraryPermissionQuery();

  async function requestMoreAccess() {
    await permissions.request('readPhotos');
    refetch();
    onAccessChange();
  }

  return (
    status === 'limited' && (
      <Notice
        icon={Lock}
        message={t('library.limited')}
        action={{ label: t('library.allowMore'), onPress: requestMoreAccess }}
        style={styles.notice}
      />
    )
  );
}
