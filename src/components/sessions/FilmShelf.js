import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { findFilm } from '../../utils/sessionState';
import FilmTile from '../films/FilmTile';
import Section from '../ui/Section';

/** A titled row of a session's films, which scrolls past its parent's padding. */
export default function FilmShelf({ title, session, filmIds, getCaption }) {
  return (
    <Section title={title}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        {filmIds.map((filmId) => (
          <FilmTile
            key={filmId}
            film={findFilm(session, filmId)}
            caption={getCaption?.(filmId)}
            style={styles.tile}
          />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: { width: 104 },
});
