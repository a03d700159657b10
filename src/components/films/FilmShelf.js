import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import Section from '../ui/Section';
import FilmTile from './FilmTile';

/** A titled row of films, which scrolls past its parent's padding. */
export default function FilmShelf({ title, films, getCaption }) {
  return (
    <Section title={title}>
      <ScrollView
        horizontal

        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        {films.map((film) => (
          <FilmTile key={film.id} film={film} caption={getCaption?.(film)} style={styles.tile} />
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
