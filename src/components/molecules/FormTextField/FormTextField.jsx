import { useController } from 'react-hook-form';
import { TextField } from '../TextField/TextField';

/**
 * A TextField for the field `name` of a react-hook-form `control`. It shows
 * `invalidMessage` while the field is invalid. Other props go to TextField.
 */
export function FormTextField({
  control,
  name,
  invalidMessage,
  ...fieldProps
}) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.invalid ? invalidMessage : undefined}
      {...fieldProps}
    />
  );
}
