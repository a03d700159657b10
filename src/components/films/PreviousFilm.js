import { useNavigation } from '@react-navigation/native';
import Section from '../ui/Section';
import FilmRow from './FilmRow';

/** The `film` that a sequel follows. It opens on a screen of its own, so Back returns here. */
export default function PreviousFilm({ film }) {
  const navigation = useNavigation();
  return (
    <Section title="Sequel to">
      <FilmRow film={film} onPress={() => navigation.push('Film', { filmId: film.id })} />
    </Section>
  );
}
