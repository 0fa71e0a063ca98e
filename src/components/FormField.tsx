import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<
  Values extends FieldValues,
  Output,
> extends Omit<TextFieldProps, 'value' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field that subscribes to its own value, so typing renders no other. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  onChangeText,
  onBlur,
  ...rest
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      error={fieldState.error?.message ?? error}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={event => {
        field.onBlur();
        onBlur?.(event);
      }}
      {...rest}
    />
  );
}
