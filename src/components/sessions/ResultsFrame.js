import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Share from 'lucide-react-native/icons/share';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSwipeRecorder } from '../../context/SwipeQueueContext';
import { useFilm } from '../../hooks/films/useFilm';
import { useOpenSession } from '../../hooks/sessions/useOpenSession';
import { useContinueSession } from '../../hooks/sessions/useSession';
import { showToast } from '../../services/toasts';
import { playSuccessFeedback } from '../../utils/feedback';
import { shareText } from '../../utils/shareText';
import PosterBackdrop from '../films/PosterBackdrop';
import Screen from '../layout/Screen';
import StatusMessage from '../states/StatusMessage';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import SessionError from './SessionError';

function PickActions({ film }) {
  const isSaved = Boolean(useFilm(film.id).data?.isSaved);
  const { recordChange } = useSwipeRecorder();
  return (
    <>
      <IconButton
        icon={Bookmark}
        label={isSaved ? 'Remove from watchlist' : 'Save for later'}
        color={isSaved ? 'accent' : 'muted'}
        isFilled={isSaved}
        onPress={() => recordChange(film, isSaved ? 'unsave' : 'save')}
      />
      <IconButton
        icon={Share}
        label="Share the pick"
        onPress={() =>
          shareText(`Tonight’s film is ${film.title} (${film.year}). We picked it on Thumbwar.`)
        }
      />
    </>
  );
}

function NextSteps({ sessionId, pick }) {
  const navigation = useNavigation();
  const openSession = useOpenSession();
  const continuation = useContinueSession((lobby) => openSession(lobby.id));
  const { recordChange } = useSwipeRecorder();
  const [isWatching, setIsWatching] = useState(false);

  function startWatching() {
    recordChange(pick, 'seen', 'unsave');
    setIsWatching(true);
    playSuccessFeedback();
    showToast(`Enjoy ${pick.title}! It won’t be dealt to you again.`);
  }

  const mainAction =
    pick && !isWatching
      ? {
          label: 'Let’s watch',
          onPress: startWatching,
        }
      : { label: 'Done', onPress: () => navigation.goBack() };

  return (
    <>
      <SessionError error={continuation.error} />
      <Row>
        <Button
          label="20 more"
          variant={pick ? 'secondary' : 'primary'}
          isLoading={continuation.isPending}
          onPress={() => continuation.mutate(sessionId)}
          style={styles.button}
        />
        <Button {...mainAction} variant={pick ? 'primary' : 'secondary'} style={styles.button} />
      </Row>
    </>
  );
}

/** The screen around a session's results, with what can be done with the `pick`, if there is one. */
export default function ResultsFrame({ title, sessionId, pick, children }) {
  return (
    <Screen
      title={title}
      actions={pick && <PickActions film={pick} />}
      backdrop={<PosterBackdrop film={pick} />}
      footer={<NextSteps sessionId={sessionId} pick={pick} />}
      scrolls
    >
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
