import { MAX_ALBUM_TITLE_LENGTH } from '@homeroll/common/limits';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/molecules';

export function NameField({ autoFocus }) {
  const { t } = useTranslation('albumForm');
  const { field, fieldState } = useController({ name: 'title' });
  const { ref, value, onChange, onBlur } = field;
  const { error } = fieldState;

  return (
    <TextField
      ref={ref}
      label={t('name.label')}
      placeholder={t('name.placeholder')}
      value={value}
      error={
        error &&
        t([`name.errors.${error.type}`, 'invalidText'], {
          maxLength: MAX_ALBUM_TITLE_LENGTH,
        })
      }
      autoFocus={autoFocus}
      enterKeyHint="done"
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
