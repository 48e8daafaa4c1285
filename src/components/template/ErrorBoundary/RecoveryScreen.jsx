import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/molecules/EmptyState/EmptyState';
import { Screen } from '../Screen/Screen';

export function RecoveryScreen({ onRestart }) {
  const { t } = useTranslation('common');

  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        iconColor="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{
          label: t('crash.restart'),
          icon: RotateCw,
          onPress: onRestart,
        }}
      />
    </Screen>
  );
}
