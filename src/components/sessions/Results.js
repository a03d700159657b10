import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { findFilm } from '../../utils/sessionState';
import { formatNames } from '../../utils/sessionText';
import CouplePick from '../couples/CouplePick';
import TasteScores from '../couples/TasteScores';
import FilmLinks from '../films/FilmLinks';
import FilmReason from '../films/FilmReason';
import KeepFilmsOffer from '../guests/KeepFilmsOffer';
import Text from '../ui/Text';
import ClashList from './ClashList';
import GroupPick from './GroupPick';
import PairAgreements from './PairAgreements';
import ResultsFrame from './ResultsFrame';
import RunnersUp from './RunnersUp';

export default function Results({ session }) {
  const isCouple = session.kind === 'couple';
  const Pick = isCouple ? CouplePick : GroupPick;
  const pick = findFilm(session, session.results.pick);
  const filmCount = session.filmIds.length;
  const unfinished = session.participants.filter(({ votedCount }) => votedCount < filmCount);

  return (
    // The key scrolls back to the top when the pick changes.
    <ResultsFrame
      key={pick?.id}
      title={isCouple ? 'Tonight’s pick' : 'Results'}
      session={session}
      pick={pick}
    >
      {pick && (
        <View style={styles.pick}>
          <Pick session={session} film={pick} />
          <FilmReason film={pick} align={isCouple ? 'center' : 'left'} />
          <FilmLinks film={pick} />
        </View>
      )}
      <KeepFilmsOffer sessionId={session.id} />
      {isCouple && <TasteScores session={session} />}
      <RunnersUp session={session} />
      {session.results.pairs.length > 0 && <PairAgreements session={session} />}
      {unfinished.length > 0 && (
        <Text variant="small" color="muted">
          {`${formatNames(unfinished)} didn’t vote on all ${filmCount} films.`}
        </Text>
      )}
      <ClashList session={session} />
    </ResultsFrame>
  );
}

const styles = StyleSheet.create({ pick: { gap: spacing.md } });
