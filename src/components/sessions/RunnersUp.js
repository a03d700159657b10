import { findFilms, listVoters } from '../../utils/sessionState';
import { describeLoves } from '../../utils/sessionText';
import FilmShelf from '../films/FilmShelf';

/** The films ranked after the pick: the others that everyone loved, or else the closest calls. */
export default function RunnersUp({ session }) {
  const { loved, closestCalls } = session.results;
  const participantCount = session.participants.length;
  const getCaption = (film) =>
    describeLoves(listVoters(session, film.id, 'love').length, participantCount);

  if (loved.length > 1) {
    const title = participantCount === 2 ? 'You both also loved' : 'Everyone also loved';
    return <FilmShelf title={title} films={findFilms(session, loved.slice(1))} />;
  }
  if (closestCalls.length > 1) {
    return (
      <FilmShelf
        title="Closest calls"
        films={findFilms(session, closestCalls.slice(1))}
        getCaption={getCaption}
      />
    );
  }
  return null;
}
