import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A TextField that is bound to the field `name` of a react-hook-form `control`. */
export default function FormField({ control, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
