import { MIN_YEAR } from '@homeroll/common/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import {
  DateField,
  FormTextField,
  RequestErrorMessage,
  Sheet,
} from '@/components/molecules';
import { useConfirmedClose, useToast } from '@/components/template';
import { useUpdateTakenAtMutation } from '@/services';
import { useIsOffline } from '@/store';
import { buildTakenAt, dateFormSchema, getFormValues } from './takenAt';

const MINIMUM_DATE = new Date(MIN_YEAR, 0, 1);

/** A sheet, open while mounted, that corrects when `photo` was taken. */
export function DateEditor({ photo, onClose }) {
  const { t } = useTranslation('viewer');
  const showToast = useToast();
  const isOffline = useIsOffline();
  const takenAtMutation = useUpdateTakenAtMutation();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(dateFormSchema),
    defaultValues: getFormValues(photo.takenAt),
  });
  const hasDate = useWatch({ control, name: 'date' }) !== null;
  const closeEditor = useConfirmedClose(isDirty, onClose);

  const saveDate = handleSubmit(values =>
    takenAtMutation.mutate(
      { photoId: photo.id, takenAt: buildTakenAt(values, photo.takenAt) },
      {
        onSuccess: () => {
          onClose();
          showToast(t('date.saved'));
        },
      },
    ),
  );

  return (
    <Sheet
      title={t('date.title')}
      onClose={closeEditor}
      footer={
        <Button
          variant="primary"
          label={t('common:save')}
          isBusy={takenAtMutation.isPending}
          isDisabled={isOffline}
          onPress={saveDate}
        />
      }
    >
      {takenAtMutation.error && (
        <RequestErrorMessage error={takenAtMutation.error} />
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
        <FormTextField
          control={control}
          name="time"
          label={t('date.timeLabel')}
          icon={Clock}
          hint={t('date.timeHint')}
          invalidMessage={t('date.timeInvalid')}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={saveDate}
        />
      )}
    </Sheet>
  );
}
