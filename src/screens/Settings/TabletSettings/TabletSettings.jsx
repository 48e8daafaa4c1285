import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/atoms';
import { FormScrollView } from '@/components/molecules';
import { Header, Screen, SplitView } from '@/components/template';
import { PasswordForm } from '../../ChangePassword/PasswordForm';
import { ServerDetails } from '../../ServerInfo/ServerDetails';
import { DeviceSection } from '../DeviceSection/DeviceSection';
import { LibrarySection } from '../LibrarySection/LibrarySection';
import { SignOutButton } from '../SignOutButton/SignOutButton';
import { UserSummary } from '../UserSummary/UserSummary';
import { PageHeader } from './PageHeader';
import { useStyles } from './styles';

/**
 * The settings beside the selected `page`, which a phone opens as a screen.
 * Without `hasSidebar`, the page fills the window and has a back button.
 */
export function TabletSettings({ page, hasSidebar, onOpenPage, onClosePage }) {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const isPasswordPage = page === 'ChangePassword';
  const title = t(isPasswordPage ? 'password.title' : 'serverInfo.title');

  const header = hasSidebar ? (
    <Header title={t('title')} />
  ) : (
    <PageHeader title={title} onBack={onClosePage} />
  );
  const sidebar = hasSidebar && (
    <View style={styles.sidebar}>
      <UserSummary />
      <DeviceSection />
      <LibrarySection selectedPage={page} onOpenPage={onOpenPage} />
      <SignOutButton />
    </View>
  );

  return (
    <Screen header={header}>
      <SplitView sidebar={sidebar}>
        <FormScrollView key={page} contentContainerStyle={styles.page}>
          {hasSidebar && (
            <Text role="heading" variant="headline">
              {title}
            </Text>
          )}
          {isPasswordPage ? (
            <PasswordForm onSuccess={onClosePage}>
              {({ fields, submitProps }) => (
                <>
                  {fields}
                  <Button {...submitProps} />
                </>
              )}
            </PasswordForm>
          ) : (
            <ServerDetails />
          )}
        </FormScrollView>
      </SplitView>
    </Screen>
  );
}
