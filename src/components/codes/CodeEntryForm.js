import { codeEntrySchema } from '../../../rules/schemas/codes.js';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import SingleFieldForm from '../ui/SingleFieldForm';

/** Takes a session or couple code. A rejection of `onSubmit(code)` shows under the field. */
export default function CodeEntryForm({ initialCode = '', onSubmit, ...props }) {
  const form = useSchemaForm({
    schema: codeEntrySchema,
    defaultValues: { code: initialCode },
    async onSubmit({ code }) {
      await onSubmit(code);
      form.reset();
    },
  });
  return <SingleFieldForm form={form} name="code" autoCapitalize="characters" {...props} />;
}
