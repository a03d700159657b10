import { StyleSheet, View } from 'react-native';
import FilmActions from '../../components/films/FilmActions';
import FilmCredits from '../../components/films/FilmCredits';
import FilmFacts from '../../components/films/FilmFacts';
import FilmLinks from '../../components/films/FilmLinks';
import LoveChance from '../../components/films/LoveChance';
import Poster from '../../components/films/Poster';
import PosterBackdrop from '../../components/films/PosterBackdrop';
import PreviousFilm from '../../components/films/PreviousFilm';
import VerdictSplit from '../../components/films/VerdictSplit';
import MembersOnly from '../../components/guests/MembersOnly';
import Screen from '../../components/layout/Screen';
import FilmVote from '../../components/sessions/FilmVote';
import QueryView from '../../components/states/QueryView';
import FilmTakes from '../../components/takes/FilmTakes';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';
import Section from '../../components/ui/Section';
import Text from '../../components/ui/Text';
import { useFilm } from '../../hooks/films/useFilm';
import { spacing } from '../../theme/tokens';

function FilmSummary({ film, sessionId }) {
  return (
    <View style={styles.summary}>
      <Row gap="lg">
        <Poster film={film} width="40%" />
        <View style={styles.facts}>
          <Text variant="title" role="heading" aria-level={2}>
            {film.title}
          </Text>
          <FilmFacts film={film} />
          {film.genres.length > 0 && (
            <Text variant="small" color="muted">
              {film.genres.join(' · ')}
            </Text>
          )}
        </View>
      </Row>
      {Boolean(film.synopsis) && <Text>{film.synopsis}</Text>}
      {sessionId ? <FilmVote sessionId={sessionId} film={film} /> : <FilmActions film={film} />}
      <FilmLinks film={film} />
      <LoveChance film={film} />
      <FilmCredits film={film} />
    </View>
  );
}

export default function FilmScreen({ route }) {
  const query = useFilm(route.params.filmId);
  // The film can be known, from its card, before its counts are.
  const countsQuery = { ...query, data: query.data?.loves === undefined ? undefined : query.data };

  return (
    <Screen title="Film" backdrop={<PosterBackdrop film={query.data} />} scrolls>
      <QueryView query={query} subject="this film">
        {(film) => (
          <>
            <FilmSummary film={film} sessionId={route.params.sessionId} />
            <Section title="Everyone’s verdict">
              <Panel>
                <QueryView query={countsQuery} subject="the verdicts">
                  {({ loves, hates }) => <VerdictSplit loves={loves} hates={hates} />}
                </QueryView>
              </Panel>
            </Section>
            {film.follows && <PreviousFilm film={film.follows} />}
            <MembersOnly>
              <FilmTakes filmId={film.id} />
            </MembersOnly>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg },
  facts: { flex: 1, gap: spacing.sm },
});
