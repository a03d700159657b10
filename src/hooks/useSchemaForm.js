import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/**
 * A form that is checked by the schema that the server uses too. When `onSubmit` rejects, the
 * error appears at the field that it names, or else as `formError`.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors, isDirty, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const field = error.details?.field;
      const name = field in defaultValues ? field : 'root';
      form.setError(name, { message: error.message }, { shouldFocus: true });
    }
  });

  return { ...form, submit, isDirty, isSubmitting, formError: errors.root?.message };
}
