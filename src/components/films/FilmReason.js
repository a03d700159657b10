import { useFilm } from '../../hooks/films/useFilm';
import Text from '../ui/Text';

/** Why the user might watch `film`. It renders nothing until that has loaded. */
export default function FilmReason({ film, ...textProps }) {
  const reason = useFilm(film.id).data?.reason;
  if (!reason) return null;
  return (
    <Text color="muted" align="center" {...textProps}>
      {reason}
    </Text>
  );
}
