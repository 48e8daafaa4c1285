import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@homeroll/common/limits';
import { shareLinkSchema } from '@homeroll/common/schemas/shareLink';
import { zodResolver } from '@hookform/resolvers/zod';
import Link from 'lucide-react-native/icons/link';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/atoms';
import { FormTextField, RequestErrorMessage } from '@/components/molecules';
import { useCreateShareLinkMutation } from '@/services';
import { useIsOffline } from '@/store';
import { EndDateField } from './EndDateField';
import {
  countDaysUntil,
  END_DATE_PRESETS,
  getExpiresAt,
  getPresetDate,
} from './linkExpiry';

const formSchema = shareLinkSchema.pick({ password: true }).extend({
  // The screen can stay open until the chosen day is over.
  endDate: z.date().refine(date => countDaysUntil(date, new Date()) >= 0),
});

/** `onCreate` receives the new ShareLink with its `password`. */
export function ShareLinkForm({ albumId, onCreate }) {
  const { t } = useTranslation('share');
  const isOffline = useIsOffline();
  const { mutate, error, isPending } = useCreateShareLinkMutation(albumId);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      password: '',
      endDate: getPresetDate(END_DATE_PRESETS.week, new Date()),
    },
  });

  const createLink = handleSubmit(({ password, endDate }) => {
    Keyboard.dismiss();
    mutate(
      { password, expiresAt: getExpiresAt(endDate, new Date()) },
      {
        onSuccess(shareLink) {
          reset({ password: '', endDate });
          onCreate({ ...shareLink, password });
        },
      },
    );
  });

  return (
    <>
      <FormTextField
        control={control}
        name="password"
        isPassword
        label={t('password')}
        hint={t('passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
        invalidMessage={t('passwordTooShort', {
          minLength: MIN_PASSWORD_LENGTH,
        })}
        maxLength={MAX_PASSWORD_LENGTH}
        enterKeyHint="done"
        autoComplete="off"
      />
      <Controller
        control={control}
        name="endDate"
        render={({ field, fieldState }) => (
          <EndDateField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error && t('endDatePassed')}
          />
        )}
      />
      {error && <RequestErrorMessage error={error} />}
      <Button
        variant="primary"
        icon={Link}
        label={t('create')}
        isBusy={isPending}
        isDisabled={isOffline}
        onPress={createLink}
      />
    </>
  );
}
