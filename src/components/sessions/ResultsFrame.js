import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Share from 'lucide-react-native/icons/share';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet } from 'react-native';
import { buildPickShareMessage } from '../../../rules/films.js';
import { useSwipeRecorder } from '../../context/SwipeQueueContext';
import { useFilm } from '../../hooks/films/useFilm';
import { useOpenSession } from '../../hooks/sessions/useOpenSession';
import { useContinueSession } from '../../hooks/sessions/useSession';
import { useIsOnline } from '../../hooks/useIsOnline';
import { shareText } from '../../utils/shareText';
import PosterBackdrop from '../films/PosterBackdrop';
import MembersOnly from '../guests/MembersOnly';
import Screen from '../layout/Screen';
import StatusMessage from '../states/StatusMessage';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import ViewingQuestion from '../viewings/ViewingQuestion';
import PickButton from './PickButton';
import SessionError from './SessionError';

function PickActions({ film }) {
  const isSaved = Boolean(useFilm(film.id).data?.isSaved);
  const { recordChange } = useSwipeRecorder();
  return (
    <>
      <MembersOnly>
        <IconButton
          icon={Bookmark}
          label={isSaved ? 'Remove from watchlist' : 'Save for later'}
          color={isSaved ? 'accent' : 'muted'}
          isFilled={isSaved}
          onPress={() => recordChange(film, isSaved ? 'unsave' : 'save')}
        />
      </MembersOnly>
      <IconButton
        icon={Share}
        label="Share the pick"
        onPress={() => shareText(buildPickShareMessage(film))}
      />
    </>
  );
}

function NextSteps({ session, pick }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const openSession = useOpenSession();
  const continuation = useContinueSession((lobby) => openSession(lobby.id));

  return (
    <>
      <SessionError error={continuation.error} />
      <Row>
        <Button
          label="20 more"
          variant={pick ? 'secondary' : 'primary'}
          disabled={!isOnline}
          isLoading={continuation.isPending}
          onPress={() => continuation.mutate(session.id)}
          style={styles.button}
        />
        {pick && !session.chosenAt ? (
          <PickButton
            sessionId={session.id}
            film={pick}
            aria-label="Let’s watch"
            style={styles.button}
          />
        ) : (
          <Button
            label="Done"
            variant={pick ? 'primary' : 'secondary'}
            onPress={() => navigation.goBack()}
            style={styles.button}
          />
        )}
      </Row>
    </>
  );
}

/** The screen around a session's results, with what can be done with the `pick`, if there is one. */
export default function ResultsFrame({ title, session, pick, children }) {
  return (
    <Screen
      title={title}
      actions={pick && <PickActions film={pick} />}
      backdrop={<PosterBackdrop film={pick} />}
      footer={<NextSteps session={session} pick={pick} />}
      scrolls
    >
      <MembersOnly>
        <ViewingQuestion />
      </MembersOnly>
      {!pick && (
        <StatusMessage
          icon={Shuffle}
          title="No pick this round"
          message="Nobody loved any of these. Try another 20."
        />
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
