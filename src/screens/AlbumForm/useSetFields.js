import { useFormContext, useFormState } from 'react-hook-form';

/** Returns a function that sets several form fields as one edit by the user. */
export function useSetFields() {
  const { setValue, trigger } = useFormContext();
  const { isSubmitted } = useFormState();

  return fields => {
    for (const [name, value] of Object.entries(fields)) {
      setValue(name, value, { shouldDirty: true });
    }
    if (isSubmitted) {
      trigger();
    }
  };
}
