import { useController } from 'react-hook-form';
import { GENRES } from '../../../rules/genres.js';
import { MAX_GENRES, MIN_GENRES } from '../../../rules/schemas/accounts.js';
import Chip from '../ui/Chip';
import InlineError from '../ui/InlineError';
import Row from '../ui/Row';
import Section from '../ui/Section';
import Text from '../ui/Text';

/** The `genres` field of a profile form. */
export default function GenrePicker({ control }) {
  const { field, fieldState } = useController({ control, name: 'genres' });
  const selected = field.value;
  const missingCount = MIN_GENRES - selected.length;

  function toggleSelection(genre) {
    const others = selected.filter((other) => other !== genre);
    field.onChange(selected.includes(genre) ? others : [...selected, genre]);
  }

  return (
    <Section
      title="Favourite genres"
      action={
        <Text variant="small" color="muted">
          {missingCount > 0 ? `Pick ${missingCount} more` : `${selected.length} of ${MAX_GENRES}`}
        </Text>
      }
    >
      <InlineError message={fieldState.error?.message} />
      <Row wrap>
        {GENRES.map((genre) => (
          <Chip
            key={genre}
            label={genre}
            isSelected={selected.includes(genre)}
            disabled={selected.length === MAX_GENRES && !selected.includes(genre)}
            onPress={() => toggleSelection(genre)}
          />
        ))}
      </Row>
    </Section>
  );
}
