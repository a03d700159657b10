import { findFilm } from '../../utils/sessionState';
import { formatNames } from '../../utils/sessionText';
import CouplePick from '../couples/CouplePick';
import TasteScores from '../couples/TasteScores';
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
    <ResultsFrame
      title={isCouple ? 'Tonight’s pick' : 'Results'}
      sessionId={session.id}
      pick={pick}
    >
      {pick && <Pick session={session} film={pick} />}
      {isCouple && <TasteScores session={session} />}
      <RunnersUp session={session} />
      <ClashList session={session} />
      <PairAgreements session={session} />
      {unfinished.length > 0 && (
        <Text variant="small" color="muted">
          {`${formatNames(unfinished)} didn’t vote on all ${filmCount} films.`}
        </Text>
      )}
    </ResultsFrame>
  );
}
