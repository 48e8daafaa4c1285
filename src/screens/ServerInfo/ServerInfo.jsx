import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/template';
import { ServerDetails } from './ServerDetails';

export function ServerInfoScreen({ navigation }) {
  const { t } = useTranslation('settings');

  return (
    <Screen
      isScrollable
      header={
        <Header title={t('serverInfo.title')} onBack={navigation.goBack} />
      }
    >
      <ServerDetails />
    </Screen>
  );
}
