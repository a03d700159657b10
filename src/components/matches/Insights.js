import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatCount, formatHandle } from '../../utils/format';
import FilmRow from '../films/FilmRow';
import FilmTile from '../films/FilmTile';
import Section from '../ui/Section';
import GenreOverlapChart from './GenreOverlapChart';

function SharedFilms({ verdict, count, films }) {
  return (
    <Section title={formatCount(count, `shared ${verdict}`)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.shelf}
        contentContainerStyle={styles.shelfContent}
      >
        {films.map((film) => (
          <FilmTile key={film.id} film={film} style={styles.tile} />
        ))}
      </ScrollView>
    </Section>
  );
}

function describeClash(myVerdict, user) {
  const theirVerdict = myVerdict === 'love' ? 'hates' : 'loves';
  return `You ${myVerdict} it. ${formatHandle(user)} ${theirVerdict} it.`;
}

export default function Insights({ insights, user }) {
  const { genreOverlap, biggestClash } = insights;
  return (
    <>
      {genreOverlap.length > 0 && (
        <Section title="Genre overlap">
          <GenreOverlapChart genreOverlap={genreOverlap} />
        </Section>
      )}
      {biggestClash && (
        <Section title="Biggest clash">
          <FilmRow
            film={biggestClash.film}
            subtitle={describeClash(biggestClash.myVerdict, user)}
          />
        </Section>
      )}
      <SharedFilms verdict="love" count={insights.sharedLoveCount} films={insights.sharedLoves} />
      <SharedFilms verdict="hate" count={insights.sharedHateCount} films={insights.sharedHates} />
    </>
  );
}

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -spacing.lg },
  shelfContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: { width: 92 },
});
