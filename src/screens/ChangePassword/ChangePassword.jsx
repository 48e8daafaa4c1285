import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/template';
import { PasswordForm } from './PasswordForm';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const header = (
    <Header title={t('password.title')} onBack={navigation.goBack} />
  );

  return (
    <PasswordForm onSuccess={navigation.goBack}>
      {({ fields, submitButton }) => (
        <Screen isScrollable header={header} footer={submitButton}>
          {fields}
        </Screen>
      )}
    </PasswordForm>
  );
}
