import { formatCount, formatUserName } from '../../utils/format';
import FilmRow from '../films/FilmRow';
import FilmShelf from '../films/FilmShelf';
import Section from '../ui/Section';
import GenreOverlapChart from './GenreOverlapChart';

function SharedFilms({ verdict, count, films }) {
  if (count === 0) return null;
  return <FilmShelf title={formatCount(count, `shared ${verdict}`)} films={films} />;
}

function describeClash(myVerdict, user) {
  const theirVerdict = myVerdict === 'love' ? 'hates' : 'loves';
  return `You ${myVerdict} it. ${formatUserName(user)} ${theirVerdict} it.`;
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
