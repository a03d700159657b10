import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { countCharacters } from '../../../rules/schemas/common.js';
import { MAX_TAKE_LENGTH } from '../../../rules/takes.js';
import { cleanMultilineText } from '../../../rules/text.js';
import Chip from '../ui/Chip';
import FormField from '../ui/FormField';
import InlineError from '../ui/InlineError';
import RadioChips from '../ui/RadioChips';
import Row from '../ui/Row';
import Section from '../ui/Section';
import Text from '../ui/Text';

const VERDICT_OPTIONS = [
  { value: 'love', label: 'Love it' },
  { value: 'hate', label: 'Hate it' },
];

/** The fields of `takeSchema`, bound to a react-hook-form `control`. */
export default function TakeFields({ control }) {
  const verdict = useController({ control, name: 'verdict' });
  const spoiler = useController({ control, name: 'spoiler' });
  const length = countCharacters(cleanMultilineText(useWatch({ control, name: 'text' })));

  return (
    <>
      <Section title="Your verdict">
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
        // iOS scrolls the screen to the caret only if the field does not scroll by itself.
        scrollEnabled={false}
        style={styles.text}
      />
      <Row gap="md">
        <Chip
          label="Contains spoilers"
          isSelected={spoiler.field.value}
          onPress={() => spoiler.field.onChange(!spoiler.field.value)}
        />
        <Text variant="small" color="muted" style={styles.spoilerHint}>
          {spoiler.field.value
            ? 'It stays blurred until tapped.'
            : 'Tap if it gives the plot away.'}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 108, textAlignVertical: 'top' },
  spoilerHint: { flex: 1 },
});
