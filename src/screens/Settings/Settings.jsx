import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useWindowLayout } from '@/theme';
import { DeviceSection } from './DeviceSection/DeviceSection';
import { LibrarySection } from './LibrarySection/LibrarySection';
import { SignOutButton } from './SignOutButton/SignOutButton';
import { TabletSettings } from './TabletSettings/TabletSettings';
import { UserSummary } from './UserSummary/UserSummary';

const DEFAULT_PAGE = 'ServerInfo';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { isTablet, hasTwoColumns } = useWindowLayout();
  const [page, setPage] = useState(DEFAULT_PAGE);
  const hasSidebar = isTablet && hasTwoColumns;

  // An open page stays mounted when a rotation or a resize removes the sidebar,
  // so that its form keeps the typed text.
  if (hasSidebar || page !== DEFAULT_PAGE) {
    return (
      <TabletSettings
        page={page}
        hasSidebar={hasSidebar}
        onOpenPage={setPage}
        onClosePage={() => setPage(DEFAULT_PAGE)}
      />
    );
  }
  return (
    <Screen isScrollable hasColumns header={<Header title={t('title')} />}>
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
