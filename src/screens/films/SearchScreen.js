import FilmSearch from '../../components/films/FilmSearch';
import Screen from '../../components/layout/Screen';
import { useOpenFilm } from '../../hooks/films/useFilm';

export default function SearchScreen() {
  const openFilm = useOpenFilm();
  return (
    <Screen title="Search">
      <FilmSearch onSelect={openFilm} />
    </Screen>
  );
}
