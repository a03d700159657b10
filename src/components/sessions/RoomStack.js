import { memo, useMemo } from 'react';
import { useOpenFilm } from '../../hooks/films/useFilm';
import { describeFilm } from '../../utils/format';
import { getTopUpNote } from '../../utils/sessionText';
import CardStack from '../stack/CardStack';
import DetailButton from '../stack/DetailButton';
import FilmCard from '../stack/FilmCard';

export const VOTE_LABELS = { love: 'Love', hate: 'Hate', skip: 'Not tonight', seen: 'Seen it' };
const VOTE_ACTIONS = Object.keys(VOTE_LABELS);

const renderCard = ({ film, note }) => <FilmCard film={film} note={note} />;

function buildCards(deck) {
  return deck.films.map((film, index) => {
    const note = getTopUpNote(deck, index);
    const description = [describeFilm(film), note].filter(Boolean).join(' ');
    return { film, note, description, labels: VOTE_LABELS };
  });
}

/** A session's cards. It takes single fields of the Session, so that a tally does not render it. */
function RoomStack({ sessionId, source, films, toppedUpCount, topIndex, onVote, ...stackProps }) {
  const openFilm = useOpenFilm({ sessionId });
  const cards = useMemo(
    () => buildCards({ source, films, toppedUpCount }),
    [source, films, toppedUpCount],
  );
  const topFilm = films[topIndex];

  return (
    <CardStack
      cards={cards}
      topIndex={topIndex}
      actions={VOTE_ACTIONS}
      renderCard={renderCard}
      onSwipe={({ film }, action) => onVote(film.id, action)}
      onPress={({ film }) => openFilm(film)}
      {...stackProps}
    >
      {topFilm && <DetailButton film={topFilm} sessionId={sessionId} />}
    </CardStack>
  );
}

export default memo(RoomStack);
