import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { tribeSchema } from '../../../rules/schemas/tribes.js';
import { TRIBE_VISIBILITIES } from '../../../rules/tribes.js';
import DiscardGuard from '../../components/dialogs/DiscardGuard';
import Screen from '../../components/layout/Screen';
import TribeLimitError from '../../components/tribes/TribeLimitError';
import Button from '../../components/ui/Button';
import FormField from '../../components/ui/FormField';
import RadioChips from '../../components/ui/RadioChips';
import Section from '../../components/ui/Section';
import Text from '../../components/ui/Text';
import { useCreateTribe } from '../../hooks/tribes/useTribeMutations';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { VISIBILITY_LABELS } from '../../utils/tribeText';

const VISIBILITY_OPTIONS = TRIBE_VISIBILITIES.map((value) => ({
  value,
  label: VISIBILITY_LABELS[value],
}));
const VISIBILITY_HINTS = {
  public: 'Anyone can find it and join.',
  private: 'Only people you invite can see it.',
};

function VisibilityField({ control }) {
  const { field } = useController({ control, name: 'visibility' });
  const { value, onChange } = field;
  return (
    <Section title="Who can join">
      <RadioChips
        label="Who can join"
        options={VISIBILITY_OPTIONS}
        value={value}
        onChange={onChange}
      />
      <Text variant="small" color="muted">
        {VISIBILITY_HINTS[value]}
      </Text>
    </Section>
  );
}

export default function NewTribeScreen({ navigation }) {
  const creation = useCreateTribe();
  const form = useSchemaForm({
    schema: tribeSchema,
    defaultValues: { name: '', description: '', visibility: 'public' },
    onSubmit: creation.mutateAsync,
  });
  const tribeId = creation.data?.id;

  // An effect, so that DiscardGuard has been switched off before the screen is left.
  useEffect(() => {
    if (tribeId) navigation.replace('Tribe', { tribeId });
  }, [navigation, tribeId]);

  const footer = (
    <>
      <TribeLimitError error={creation.error} />
      <Button label="Create Tribe" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );

  return (
    <Screen title="New Tribe" footer={footer} scrolls>
      <FormField
        control={form.control}
        name="name"
        label="Name"
        hint="3 to 40 characters."
        autoCapitalize="words"
      />
      <FormField
        control={form.control}
        name="description"
        label="Description"
        hint="What do you watch, and who is it for?"
        multiline
        textAlignVertical="top"
        style={styles.description}
      />
      <VisibilityField control={form.control} />
      <DiscardGuard hasChanges={form.isDirty && !tribeId} />
    </Screen>
  );
}

const styles = StyleSheet.create({ description: { minHeight: 96 } });
