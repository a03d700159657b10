import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/**
 * A form that is checked by the schema that the server uses too. When `onSubmit` rejects, the
 * error appears at the field that it names, or else as `formError`. Other options go to useForm().
 * `submitTo(handler)` is like `submit()`, with `handler` instead of `onSubmit`.
 */
export function useSchemaForm({ schema, onSubmit, ...options }) {
  const form = useForm({ resolver: zodResolver(schema), ...options });
  const { errors, isDirty, isSubmitting } = form.formState;

  async function submitTo(handler) {
    try {
      await form.handleSubmit((values) => handler(values))();
    } catch (error) {
      const field = error.details?.field;
      const name = field in form.getValues() ? field : 'root';
      form.setError(name, { message: error.message }, { shouldFocus: true });
    }
  }

  const submit = () => submitTo(onSubmit);
  return { ...form, submit, submitTo, isDirty, isSubmitting, formError: errors.root?.message };
}
