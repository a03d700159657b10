import { StyleSheet } from 'react-native';
import UpgradePrompt from '../../components/billing/UpgradePrompt';
import FilmTile from '../../components/films/FilmTile';
import Screen from '../../components/layout/Screen';
import Insights from '../../components/matches/Insights';
import PairSummary from '../../components/matches/PairSummary';
import PersonMenu from '../../components/people/PersonMenu';
import ProfileHeader from '../../components/profile/ProfileHeader';
import QueryView from '../../components/states/QueryView';
import PinnedTake from '../../components/takes/PinnedTake';
import Button from '../../components/ui/Button';
import Row from '../../components/ui/Row';
import Section from '../../components/ui/Section';
import SharedFilmShelf from '../../components/viewings/SharedFilmShelf';
import TonightsFilm from '../../components/viewings/TonightsFilm';
import WantedShelf from '../../components/viewings/WantedShelf';
import { usePair } from '../../hooks/matches/useMatches';

const INSIGHT_BENEFITS = [
  'The films you both love, and both hate',
  'Where you agree, genre by genre',
  'Your biggest clash',
];

function WatchTogether({ suggestions }) {
  if (suggestions.length === 0) return null;
  return (
    <Section title="Watch together">
      <Row style={styles.suggestions}>
        {suggestions.map(({ film, reason }) => (
          <FilmTile key={film.id} film={film} caption={reason} style={styles.suggestion} />
        ))}
      </Row>
    </Section>
  );
}

export default function MatchScreen({ navigation, route }) {
  const { userId } = route.params;
  const query = usePair(userId);

  const footer = (
    <Row>
      <Button
        label="Message"
        variant="secondary"
        onPress={() => navigation.navigate('DirectChat', { userId })}
        style={styles.footerButton}
      />
      <Button
        label="Start session"
        onPress={() => navigation.navigate('NewSession', { inviteeId: userId })}
        style={styles.footerButton}
      />
    </Row>
  );

  return (
    <Screen
      title={query.data?.isMatch === false ? 'You two' : 'Match'}
      actions={
        query.data && <PersonMenu user={query.data.user} onBlocked={() => navigation.goBack()} />
      }
      footer={query.isSuccess && footer}
      scrolls
    >
      <QueryView query={query} subject="this person">
        {(pair) => (
          <>
            <ProfileHeader user={pair.user} />
            <PairSummary pair={pair} />
            <TonightsFilm companionId={userId} />
            <WantedShelf companionIds={[userId]} />
            <SharedFilmShelf
              title="You’ve watched together"
              listName="watched"
              companionIds={[userId]}
            />
            <PinnedTake user={pair.user} />
            <WatchTogether suggestions={pair.watchTogether} />
            {pair.insights && <Insights insights={pair.insights} user={pair.user} />}
            {!pair.insights && pair.overlap !== null && (
              <UpgradePrompt title="Insights come with Premium" benefits={INSIGHT_BENEFITS} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  suggestions: { alignItems: 'flex-start' },
  suggestion: { flex: 1, maxWidth: '33%' },
  footerButton: { flex: 1 },
});
