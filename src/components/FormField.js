import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** Binds a field component (`as`, by default TextField) to `name` of a react-hook-form `form`. */
export function FormField({ form, name, as: Field = TextField, ...fieldProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  // With the ref, a failed validation focuses the input and so scrolls it into view.
  const textProps = Field === TextField && { ref: field.ref, onBlur: field.onBlur };
  return (
    <Field
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...textProps}
      {...fieldProps}
    />
  );
}
