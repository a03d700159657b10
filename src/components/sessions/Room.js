import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findParticipant } from '../../../rules/sessions.js';
import { useAccount } from '../../context/AccountContext';
import { useRealtimeEvent } from '../../context/RealtimeContext';
import { usePosterPrefetch } from '../../hooks/films/usePosterPrefetch';
import { useEndSession } from '../../hooks/sessions/useSession';
import { useVoting } from '../../hooks/sessions/useVoting';
import { useIsCompact } from '../../hooks/useIsCompact';
import { showToast } from '../../services/toasts';
import { spacing } from '../../theme/tokens';
import { formatUserName } from '../../utils/format';
import ConfirmDialog from '../dialogs/ConfirmDialog';
import PosterBackdrop from '../films/PosterBackdrop';
import HeaderButton from '../layout/HeaderButton';
import Screen from '../layout/Screen';
import SwipeControls from '../stack/SwipeControls';
import LeaveGuard from './LeaveGuard';
import ProgressStrip from './ProgressStrip';
import RoomBanner from './RoomBanner';
import RoomNotice from './RoomNotice';
import RoomStack, { VOTE_LABELS } from './RoomStack';
import RoomTitle from './RoomTitle';
import TallyBar from './TallyBar';
import WaitingView from './WaitingView';

export default function Room({ session, connection }) {
  const isHost = useAccount().user.id === session.hostId;
  const isCompact = useIsCompact();
  const ending = useEndSession();
  const voting = useVoting(session);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const stackRef = useRef(null);
  const swipeTopCard = useCallback((action) => stackRef.current.swipe(action), []);
  const { films } = session;
  const { topIndex } = voting;
  const topFilm = films[topIndex];
  const hasVotesLeft = Boolean(topFilm);
  const isEnabled = connection.isReady;

  async function endSession(filmId) {
    await voting.sendVotesNow();
    ending.mutate({ sessionId: session.id, filmId });
  }

  usePosterPrefetch(films);
  useRealtimeEvent('participantDropped', (event) => {
    const handle = formatUserName(findParticipant(event.session, event.userId));
    showToast(`${handle} dropped out. Their votes still count.`);
  });

  return (
    <Screen
      title={<RoomTitle topIndex={topIndex} filmCount={films.length} />}
      actions={
        isHost && (
          <HeaderButton
            label="End"
            disabled={!isEnabled}
            isLoading={ending.isPending}
            onPress={() => setIsConfirmingEnd(true)}
          />
        )
      }
      backdrop={<PosterBackdrop film={topFilm ?? films.at(-1)} />}
      banner={<RoomBanner connection={connection} />}
    >
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <ProgressStrip session={session} />
        <TallyBar agreements={session.tally.agreements} clashes={session.tally.clashes} />
        <View style={styles.stack}>
          <RoomStack
            ref={stackRef}
            sessionId={session.id}
            source={session.source}
            films={films}
            toppedUpCount={session.toppedUpCount}
            topIndex={topIndex}
            isEnabled={isEnabled}
            onVote={voting.castVote}
          />
          {!topFilm && <WaitingView session={session} voting={voting} />}
        </View>
        <RoomNotice
          session={session}
          hasVotesLeft={hasVotesLeft}
          isEnabled={isEnabled}
          onEnd={isHost ? endSession : undefined}
        />
        <SwipeControls
          labels={VOTE_LABELS}
          hasCaptions
          canSwipe={isEnabled && hasVotesLeft}
          canUndo={isEnabled && topIndex > 0}
          onSwipe={swipeTopCard}
          onUndo={voting.undoVote}
        />
      </View>
      <LeaveGuard hasVotesLeft={hasVotesLeft} onLeave={connection.leave} />
      <ConfirmDialog
        isVisible={isConfirmingEnd}
        title="End for everyone?"
        message="The results come from the votes so far."
        confirmLabel="End and see results"
        cancelLabel={topFilm ? 'Keep swiping' : 'Keep waiting'}
        isDestructive={false}
        onConfirm={endSession}
        onClose={() => setIsConfirmingEnd(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  compactContent: { gap: spacing.xs + spacing.xxs, paddingBottom: spacing.sm },
  stack: { flex: 1, zIndex: 1 },
});
