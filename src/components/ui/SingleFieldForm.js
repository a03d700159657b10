import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import Button from './Button';
import FormField from './FormField';
import InlineError from './InlineError';
import Row from './Row';

/** One field with its button beside it. `form` comes from useSchemaForm(). */
export default function SingleFieldForm({ form, submitLabel, ...fieldProps }) {
  return (
    <>
      <Row style={styles.row}>
        <View style={styles.field}>
          <FormField
            control={form.control}
            isLabelHidden
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={form.submit}
            {...fieldProps}
          />
        </View>
        <Button
          label={submitLabel}
          variant="secondary"
          isLoading={form.isSubmitting}
          onPress={form.submit}
          style={styles.button}
        />
      </Row>
      <InlineError message={form.formError} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flex: 1 },
  button: { paddingHorizontal: spacing.xl },
});
