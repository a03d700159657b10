import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { countCharacters } from '../../../rules/schemas/common.js';
import { takeSchema } from '../../../rules/schemas/takes.js';
import { MAX_TAKE_LENGTH } from '../../../rules/takes.js';
import DiscardGuard from '../../components/dialogs/DiscardGuard';
import PosterBackdrop from '../../components/films/PosterBackdrop';
import Screen from '../../components/layout/Screen';
import Button from '../../components/ui/Button';
import Chip from '../../components/ui/Chip';
import FormField from '../../components/ui/FormField';
import InlineError from '../../components/ui/InlineError';
import RadioChips from '../../components/ui/RadioChips';
import Row from '../../components/ui/Row';
import Section from '../../components/ui/Section';
import { useFilm } from '../../hooks/films/useFilm';
import { usePostTake } from '../../hooks/takes/useTakes';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../services/toasts';

const VERDICT_OPTIONS = [
  { value: 'love', label: 'Love it' },
  { value: 'hate', label: 'Hate it' },
];

function TakeFields({ control, film }) {
  const verdict = useController({ control, name: 'verdict' });
  const spoiler = useController({ control, name: 'spoiler' });
  const length = countCharacters(useWatch({ control, name: 'text' }).trim());

  return (
    <>
      <Section title={film ? `Your verdict on ${film.title}` : 'Your verdict'}>
        <RadioChips
          label="Your verdict"
          options={VERDICT_OPTIONS}
          value={verdict.field.value}
          onChange={verdict.field.onChange}
        />
        <InlineError message={verdict.fieldState.error?.message} />
      </Section>
      <FormField
        control={control}
        name="text"
        label="Your take"
        placeholder="Praise it, or tear it apart."
        hint={`${length.toLocaleString()} of ${MAX_TAKE_LENGTH.toLocaleString()} characters`}
        multiline
        style={styles.text}
      />
      <Row>
        <Chip
          label="Contains spoilers"
          isSelected={spoiler.field.value}
          onPress={() => spoiler.field.onChange(!spoiler.field.value)}
        />
      </Row>
    </>
  );
}

export default function WriteTakeScreen({ navigation, route }) {
  const { filmId } = route.params;
  const { data: film } = useFilm(filmId);
  const post = usePostTake(filmId);
  const form = useSchemaForm({
    schema: takeSchema,
    defaultValues: { verdict: film?.myVerdict ?? null, text: '', spoiler: false },
    onSubmit: post.mutateAsync,
  });

  // Leaves only after the render that turns DiscardGuard off.
  useEffect(() => {
    if (!post.isSuccess) return;
    showToast('Take posted');
    navigation.popTo('Film', { filmId });
  }, [post.isSuccess, navigation, filmId]);

  const footer = (
    <>
      <InlineError message={form.formError} />
      <Button label="Post take" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );

  return (
    <Screen title="Write take" backdrop={<PosterBackdrop film={film} />} footer={footer} scrolls>
      <TakeFields control={form.control} film={film} />
      <DiscardGuard hasChanges={form.isDirty && !post.isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A fixed height scrolls long text inside the field, which keeps the caret above the keyboard.
  text: { height: 150, textAlignVertical: 'top' },
});
