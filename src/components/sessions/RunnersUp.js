import { listVoters } from '../../utils/sessionState';
import { describeLoves } from '../../utils/sessionText';
import FilmShelf from './FilmShelf';

/** The films ranked after the pick: the others that everyone loved, or else the closest calls. */
export default function RunnersUp({ session }) {
  const { loved, closestCalls } = session.results;
  const participantCount = session.participants.length;
  const getCaption = (filmId) =>
    describeLoves(listVoters(session, filmId, 'love').length, participantCount);

  if (loved.length > 1) {
    const title = participantCount === 2 ? 'You both also loved' : 'Everyone also loved';
    return <FilmShelf title={title} session={session} filmIds={loved.slice(1)} />;
  }
  if (closestCalls.length > 1) {
    return (
      <FilmShelf
        title="Closest calls"
        session={session}
        filmIds={closestCalls.slice(1)}
        getCaption={getCaption}
      />
    );
  }
  return null;
}
