import Check from 'lucide-react-native/icons/check';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatShortDate } from '../../utils/format';
import Tag from '../ui/Tag';

/** Marks a pick that someone chose at `chosenAt`. */
export default function ChosenTag({ film, chosenAt, style }) {
  const date = formatShortDate(chosenAt);
  const label = date === formatShortDate(new Date()) ? 'Chosen for tonight' : `Chosen on ${date}`;
  useAnnouncement(`${label}: ${film.title}`);
  return <Tag label={label} icon={Check} color="love" style={style} />;
}
