import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { Header, Screen } from '@/components/template';
import { useWindowLayout } from '@/theme';
import { PasswordForm } from './PasswordForm';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation('settings');
  // In a short window, a footer and the keyboard would leave no room for a field.
  const { isShort } = useWindowLayout();

  return (
    <PasswordForm onSuccess={navigation.goBack}>
      {({ fields, submitProps }) => (
        <Screen
          isScrollable
          header={
            <Header title={t('password.title')} onBack={navigation.goBack}>
              {isShort && (
                <Button {...submitProps} isCompact label={t('common:save')} />
              )}
            </Header>
          }
          footer={!isShort && <Button {...submitProps} />}
        >
          {fields}
        </Screen>
      )}
    </PasswordForm>
  );
}
