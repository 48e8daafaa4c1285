import { MIN_YEAR } from '@homeroll/common/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import {
  DateField,
  ErrorMessage,
  Sheet,
  TextField,
} from '@/components/molecules';
import { useConfirm, useToast } from '@/components/template';
import { useUpdatePhotoMutation } from '@/services';
import { useIsOffline } from '@/store';
import { getErrorMessage } from '@/utils/errors';
import { buildTakenAt, dateFormSchema, getFormValues } from './takenAt';

const MINIMUM_DATE = new Date(MIN_YEAR, 0, 1);

/** A sheet, open while mounted, that corrects when `photo` was taken. */
export function DateEditor({ photo, onClose }) {
  const { t } = useTranslation('viewer');
  const confirm = useConfirm();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const photoUpdate = useUpdatePhotoMutation();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(dateFormSchema),
    defaultValues: getFormValues(photo.takenAt),
  });
  const hasDate = useWatch({ control, name: 'date' }) !== null;

  const saveDate = handleSubmit(values =>
    photoUpdate.mutate(
      { photoId: photo.id, takenAt: buildTakenAt(values, photo.takenAt) },
      {
        onSuccess: () => {
          onClose();
          showToast(t('date.saved'));
        },
      },
    ),
  );

  async function confirmClose() {
    const canClose =
      !isDirty ||
      (await confirm({
        title: t('date.discardTitle'),
        confirmLabel: t('date.discard'),
        isDestructive: true,
      }));
    if (canClose) {
      onClose();
    }
  }

  return (
    <Sheet
      isVisible
      title={t('date.title')}
      onClose={confirmClose}
      footer={
        <Button
          variant="primary"
          label={t('common:save')}
          isBusy={photoUpdate.isPending}
          isDisabled={isOffline}
          onPress={saveDate}
        />
      }
    >
      {photoUpdate.error && (
        <ErrorMessage message={getErrorMessage(t, photoUpdate.error)} />
      )}
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateField
            label={t('date.dateLabel')}
            placeholder={t('date.datePlaceholder')}
            value={field.value}
            minimumDate={MINIMUM_DATE}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      {hasDate && (
        <Controller
          control={control}
          name="time"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('date.timeLabel')}
              icon={Clock}
              hint={t('date.timeHint')}
              error={fieldState.error && t('date.timeInvalid')}
              value={field.value}
              onChangeText={field.onChange}
              keyboardType="numbers-and-punctuation"
              autoCorrect={false}
              returnKeyType="done"
              onSubmitEditing={saveDate}
            />
          )}
        />
      )}
    </Sheet>
  );
}
