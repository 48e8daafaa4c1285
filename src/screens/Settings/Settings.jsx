import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useWindowLayout } from '@/theme';
import { DeviceSection } from './DeviceSection/DeviceSection';
import { LibrarySection } from './LibrarySection/LibrarySection';
import { SignOutButton } from './SignOutButton/SignOutButton';
import { TabletSettings } from './TabletSettings/TabletSettings';
import { UserSummary } from './UserSummary/UserSummary';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { isTablet, hasTwoColumns } = useWindowLayout();
  const header = <Header title={t('title')} />;

  if (isTablet && hasTwoColumns) {
    return (
      <Screen header={header}>
        <TabletSettings />
      </Screen>
    );
  }
  return (
    <Screen isScrollable hasColumns header={header}>
      <Columns
        left={
          <>
            <UserSummary />
            <DeviceSection />
          </>
        }
        right={
          <>
            <LibrarySection onOpenPage={navigation.navigate} />
            <SignOutButton />
          </>
        }
      />
    </Screen>
  );
}
