import { ScrollView, StyleSheet, View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { radii, spacing } from '../../theme/tokens';
import { findFilms, listAwaitedParticipants } from '../../utils/sessionState';
import { formatNames } from '../../utils/sessionText';
import FilmShelf from '../films/FilmShelf';
import Button from '../ui/Button';
import Panel from '../ui/Panel';
import Text from '../ui/Text';
import ParticipantProgress from './ParticipantProgress';

const NAME_LIMIT = 2;

function describeWait(awaited, isHoldingVote) {
  if (awaited.length > 0) return `Waiting for ${formatNames(awaited, NAME_LIMIT)}.`;
  return isHoldingVote ? 'The results come in a moment.' : 'Working out the results.';
}

/** Replaces the cards after the last vote. `voting` comes from useVoting(). */
export default function WaitingView({ session, voting }) {
  const { user } = useAccount();
  const awaited = listAwaitedParticipants(session, user.id);
  const finished = session.participants.filter(
    (participant) => participant.id !== user.id && !awaited.includes(participant),
  );
  return (
    <Panel style={styles.panel}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Text variant="title" align="center" role="heading" aria-level={2}>
            Your votes are in
          </Text>
          <Text color="muted" align="center">
            {describeWait(awaited, voting.isHoldingVote)}
          </Text>
        </View>
        {voting.isHoldingVote && (
          <Button label="See results now" variant="secondary" onPress={voting.sendVotesNow} />
        )}
        {[...awaited, ...finished].map((participant) => (
          <ParticipantProgress key={participant.id} session={session} participant={participant} />
        ))}
        {session.everyoneLoves.length > 0 && (
          <View style={styles.shortlist}>
            <FilmShelf
              title="Loved by all so far"
              films={findFilms(session, session.everyoneLoves)}
            />
          </View>
        )}
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', inset: 0, zIndex: 1, padding: 0, borderRadius: radii.card },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
  shortlist: { marginTop: spacing.md },
  heading: { gap: spacing.xs, marginBottom: spacing.sm },
});
