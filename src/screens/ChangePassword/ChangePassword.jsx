import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@homeroll/common/limits';
import { passwordChangeSchema } from '@homeroll/common/schemas/account';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/components/atoms';
import { ErrorMessage, TextField } from '@/components/molecules';
import { Header, Screen, useToast } from '@/components/template';
import { useChangePasswordMutation } from '@/services';
import { useIsOffline } from '@/store';
import { getErrorAdvice, getErrorMessage } from '@/utils/errors';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { mutate, error, isPending } = useChangePasswordMutation();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const lengthRule = t('password.minimumLength', {
    count: MIN_PASSWORD_LENGTH,
  });

  function handleSuccess() {
    showToast(t('password.changed'));
    navigation.goBack();
  }

  function handleError({ code }) {
    if (code === 'WRONG_PASSWORD') {
      setError('currentPassword', { type: code }, { shouldFocus: true });
    }
  }

  const changePassword = handleSubmit(passwords => {
    // The keyboard's submit key stays enabled while the button is not.
    if (!isPending && !isOffline) {
      mutate(passwords, { onSuccess: handleSuccess, onError: handleError });
    }
  });

  function describeCurrentPasswordError({ type }) {
    return type === 'WRONG_PASSWORD'
      ? getErrorMessage(t, { code: type })
      : t('password.currentRequired');
  }

  return (
    <Screen
      isScrollable
      header={<Header title={t('password.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          variant="primary"
          label={t('password.title')}
          isBusy={isPending}
          isDisabled={isOffline}
          onPress={changePassword}
        />
      }
    >
      <Text color="textMuted">{t('password.introduction')}</Text>
      {error && error.code !== 'WRONG_PASSWORD' && (
        <ErrorMessage
          message={getErrorMessage(t, error)}
          advice={getErrorAdvice(t, error)}
        />
      )}
      <Controller
        control={control}
        name="currentPassword"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            isPassword
            label={t('password.current')}
            error={
              fieldState.error && describeCurrentPasswordError(fieldState.error)
            }
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => setFocus('newPassword')}
            maxLength={MAX_PASSWORD_LENGTH}
            submitBehavior="submit"
            enterKeyHint="next"
            autoComplete="current-password"
          />
        )}
      />
      <Controller
        control={control}
        name="newPassword"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            isPassword
            label={t('password.new')}
            hint={lengthRule}
            error={fieldState.error && lengthRule}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={changePassword}
            maxLength={MAX_PASSWORD_LENGTH}
            enterKeyHint="done"
            autoComplete="new-password"
          />
        )}
      />
    </Screen>
  );
}
