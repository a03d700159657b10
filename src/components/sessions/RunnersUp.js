import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { findFilms, listClosestCallIds, listVoters } from '../../utils/sessionState';
import { describeLoves } from '../../utils/sessionText';
import FilmShelf from '../films/FilmShelf';
import PickButton from './PickButton';

/** The films to watch instead of the pick: the others that everyone loved, or the closest calls. */
export default function RunnersUp({ session }) {
  const { loved, pick } = session.results;
  const participantCount = session.participants.length;
  const lovedIds = loved.filter((filmId) => filmId !== pick);
  const getCaption = (film) =>
    describeLoves(listVoters(session, film.id, 'love').length, participantCount);
  const renderAction = (film) => (
    <PickButton
      sessionId={session.id}
      film={film}
      variant="secondary"
      isSmall
      style={styles.button}
    />
  );

  if (lovedIds.length > 0) {
    const title = participantCount === 2 ? 'You both also loved' : 'Everyone also loved';
    return (
      <FilmShelf title={title} films={findFilms(session, lovedIds)} renderAction={renderAction} />
    );
  }
  const films = findFilms(session, listClosestCallIds(session));
  if (films.length === 0) return null;
  return (
    <FilmShelf
      title="Closest calls"
      films={films}
      getCaption={getCaption}
      renderAction={renderAction}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.xs } });
