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

function UnfinishedNote({ session: { participants, filmIds } }) {
  const unfinished = participants.filter(({ votedCount }) => votedCount < filmIds.length);
  if (unfinished.length === 0) return null;
  return (
    <Text variant="small" color="muted">
      {unfinished.length === participants.length
        ? 'This session ended before its last film.'
        : `${formatNames(unfinished)} didn’t vote on all ${filmIds.length} films.`}
    </Text>
  );
}

export default function Results({ session }) {
  const isCouple = session.kind === 'couple';
  const Pick = isCouple ? CouplePick : GroupPick;
  const pick = findFilm(session, session.results.pick);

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
      <UnfinishedNote session={session} />
      <ClashList session={session} />
    </ResultsFrame>
  );
}

const styles = StyleSheet.create({ pick: { gap: spacing.md } });
