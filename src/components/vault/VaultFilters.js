import Calendar from 'lucide-react-native/icons/calendar';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { GENRES } from '../../../rules/genres.js';
import { PERIOD_DAYS } from '../../../rules/vault.js';
import Row from '../ui/Row';
import FilterButton from './FilterButton';

const GENRE_OPTIONS = [
  { value: undefined, label: 'All genres' },
  ...GENRES.map((genre) => ({ value: genre, label: genre })),
];

const PERIOD_OPTIONS = [
  { value: undefined, label: 'All time' },
  ...Object.keys(PERIOD_DAYS).map((period) => ({ value: period, label: `Past ${period}` })),
];

export default function VaultFilters({ filters, onChange }) {
  return (
    <Row wrap>
      <FilterButton
        title="Genre"
        icon={Clapperboard}
        options={GENRE_OPTIONS}
        value={filters.genre}
        onChange={(genre) => onChange({ ...filters, genre })}
      />
      <FilterButton
        title="Takes from"
        icon={Calendar}
        options={PERIOD_OPTIONS}
        value={filters.period}
        onChange={(period) => onChange({ ...filters, period })}
      />
    </Row>
  );
}
