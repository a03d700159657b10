import { isAccessError } from '../../../rules/errors.js';
import { useSharedFilms } from '../../hooks/viewings/useViewings';
import FilmShelf from '../films/FilmShelf';
import Section from '../ui/Section';
import Text from '../ui/Text';

/** A FilmShelf of useSharedFilms(), hidden while it is empty. A failed load retries by itself. */
export default function SharedFilmShelf({ listName, companionIds, ...shelfProps }) {
  const { data, error, hasNextPage, fetchNextPage } = useSharedFilms(listName, companionIds);
  if (isAccessError(error)) return null;
  if (error && !data) {
    return (
      <Section title={shelfProps.title}>
        <Text color="muted">Couldn’t load these films. {error.message}</Text>
      </Section>
    );
  }
  if (!data?.items.length) return null;
  return (
    <FilmShelf
      films={data.items}
      onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
      {...shelfProps}
    />
  );
}
