import { useOpenFilm } from '../../hooks/films/useFilm';
import { joinFacts, listFilmFacts } from '../../utils/format';
import ListRow from '../ui/ListRow';
import Poster from './Poster';

/** A ListRow for a film. Unless `onPress` is given, it opens Film detail. */
export default function FilmRow({ film, ...rowProps }) {
  const openFilm = useOpenFilm();
  return (
    <ListRow
      leading={<Poster film={film} width={40} />}
      title={film.title}
      subtitle={joinFacts(listFilmFacts(film))}
      onPress={() => openFilm(film)}
      {...rowProps}
    />
  );
}
