import { RATING_LIMITS } from '../../../rules/certificates.js';
import { GENRES } from '../../../rules/genres.js';
import { formatRuntime } from '../../utils/format';
import RadioChips from '../ui/RadioChips';
import Section from '../ui/Section';
import Text from '../ui/Text';

const NO_LIMIT = { value: null, label: 'Any' };
const SOURCE_OPTIONS = [
  {
    value: 'feed',
    label: 'Our tastes',
    hint: 'Films that you’re all likely to love.',
  },
  { value: 'watchlists', label: 'Watchlists', hint: 'Your watchlists merged, shared films first.' },
  { value: 'genre', label: 'Genre', hint: 'The best of one genre for your tastes.' },
];
const REWATCH_OPTIONS = [
  { value: false, label: 'New to us', hint: 'Leaves out films that any of you has seen.' },
  { value: true, label: 'Rewatches too', hint: 'Up to half can be films that you’ve seen.' },
];
const GENRE_OPTIONS = GENRES.map((value) => ({ value, label: value }));
const RATING_OPTIONS = [NO_LIMIT, ...RATING_LIMITS.map((value) => ({ value, label: value }))];
const RUNTIME_OPTIONS = [
  NO_LIMIT,
  ...[90, 120, 150].map((value) => ({ value, label: formatRuntime(value) })),
];

/** Edits `setup`, which is `{ source, genre, maxRuntime, maxRating, rewatches }`. */
export default function DeckOptions({ setup, onChange }) {
  function renderChoice(field, title, options) {
    const hint = options.find((option) => option.value === setup[field])?.hint;
    return (
      <Section title={title}>
        <RadioChips
          label={title}
          options={options}
          value={setup[field]}
          onChange={(value) => onChange({ ...setup, [field]: value })}
        />
        {hint && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )}
      </Section>
    );
  }

  return (
    <>
      {renderChoice('source', 'Films from', SOURCE_OPTIONS)}
      {setup.source === 'genre' && renderChoice('genre', 'Which genre?', GENRE_OPTIONS)}
      {renderChoice('rewatches', 'Seen before', REWATCH_OPTIONS)}
      {renderChoice('maxRuntime', 'Longest running time', RUNTIME_OPTIONS)}
      {renderChoice('maxRating', 'Highest age rating', RATING_OPTIONS)}
    </>
  );
}
