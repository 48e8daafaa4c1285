import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/atoms';
import { FormScrollView } from '@/components/molecules';
import { SplitView } from '@/components/template';
import { PasswordForm } from '../../ChangePassword/PasswordForm';
import { ServerDetails } from '../../ServerInfo/ServerDetails';
import { DeviceSection } from '../DeviceSection/DeviceSection';
import { LibrarySection } from '../LibrarySection/LibrarySection';
import { SignOutButton } from '../SignOutButton/SignOutButton';
import { UserSummary } from '../UserSummary/UserSummary';
import { useStyles } from './styles';

/** The settings beside the selected page, which a phone opens as a screen. */
export function TabletSettings() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const [page, setPage] = useState('ServerInfo');
  const isPasswordPage = page === 'ChangePassword';
  const title = t(isPasswordPage ? 'password.title' : 'serverInfo.title');

  return (
    <SplitView
      sidebar={
        <View style={styles.sidebar}>
          <UserSummary />
          <DeviceSection />
          <LibrarySection selectedPage={page} onOpenPage={setPage} />
          <SignOutButton />
        </View>
      }
    >
      <FormScrollView key={page} contentContainerStyle={styles.page}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        {isPasswordPage ? (
          <PasswordForm onSuccess={() => setPage('ServerInfo')}>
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
  );
}
