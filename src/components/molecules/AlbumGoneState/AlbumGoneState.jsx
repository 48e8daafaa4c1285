import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState/EmptyState';

/** Replaces the content of an album whose request returned 404. */
export function AlbumGoneState({ onBack }) {
  const { t } = useTranslation('album');

  return (
    <EmptyState
      icon={EyeOff}
      title={t('gone.title')}
      message={t('gone.message')}
      action={{ label: t('gone.action'), onPress: onBack }}
    />
  );
}
