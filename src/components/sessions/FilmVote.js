import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks/sessions/useSession';
import { useVoting } from '../../hooks/sessions/useVoting';
import FilmActions from '../films/FilmActions';
import Section from '../ui/Section';

function VoteActions({ session, film }) {
  const navigation = useNavigation();
  const { topIndex, castVote } = useVoting(session);

  function handleVote(action) {
    if (session.filmIds[topIndex] === film.id) castVote(film.id, action);
    navigation.popTo('Session', { sessionId: session.id });
  }

  return (
    <Section title="Watch it tonight?">
      <FilmActions film={film} onVote={handleVote} />
    </Section>
  );
}

/** The buttons of Film detail, opened from a room's card. They vote while the session is active. */
export default function FilmVote({ sessionId, film }) {
  const { data: session, isPending } = useSession(sessionId);
  if (isPending) return null;
  if (session?.state !== 'active' || session.isRemoved) return <FilmActions film={film} />;
  return <VoteActions session={session} film={film} />;
}
