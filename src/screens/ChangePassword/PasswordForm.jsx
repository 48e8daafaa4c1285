import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@homeroll/common/limits';
import { passwordChangeSchema } from '@homeroll/common/schemas/account';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/atoms';
import { FormTextField, RequestErrorMessage } from '@/components/molecules';
import { useToast } from '@/components/template';
import { useChangePasswordMutation } from '@/services';
import { useIsOffline } from '@/store';

/**
 * `children` is a function of `{ fields, submitProps }` that lays out the
 * fields and a Button with those props.
 */
export function PasswordForm({ onSuccess, children }) {
  const { t } = useTranslation('settings');
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { mutate, error, isPending } = useChangePasswordMutation();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const lengthRule = t('password.minimumLength', {
    count: MIN_PASSWORD_LENGTH,
  });
  const currentPasswordMessage =
    formState.errors.currentPassword?.type === 'WRONG_PASSWORD'
      ? t('errors:messages.WRONG_PASSWORD')
      : t('password.currentRequired');

  function handleSuccess() {
    showToast(t('password.changed'));
    onSuccess();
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

  const fields = (
    <>
      <Text color="textMuted">{t('password.introduction')}</Text>
      {error && error.code !== 'WRONG_PASSWORD' && (
        <RequestErrorMessage error={error} />
      )}
      <FormTextField
        control={control}
        name="currentPassword"
        isPassword
        label={t('password.current')}
        invalidMessage={currentPasswordMessage}
        onSubmitEditing={() => setFocus('newPassword')}
        maxLength={MAX_PASSWORD_LENGTH}
        submitBehavior="submit"
        enterKeyHint="next"
        autoComplete="current-password"
      />
      <FormTextField
        control={control}
        name="newPassword"
        isPassword
        label={t('password.new')}
        hint={lengthRule}
        invalidMessage={lengthRule}
        onSubmitEditing={changePassword}
        maxLength={MAX_PASSWORD_LENGTH}
        enterKeyHint="done"
        autoComplete="new-password"
      />
    </>
  );
  const submitProps = {
    variant: 'primary',
    label: t('password.title'),
    isBusy: isPending,
    isDisabled: isOffline,
    onPress: changePassword,
  };

  return children({ fields, submitProps });
}
