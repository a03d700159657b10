import { ScrollView, StyleSheet, View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { radii, spacing } from '../../theme/tokens';
import { findFilms } from '../../utils/sessionState';
import { formatNames } from '../../utils/sessionText';
import FilmShelf from '../films/FilmShelf';
import Panel from '../ui/Panel';
import Text from '../ui/Text';
import ParticipantBar from './ParticipantBar';
import PersonRow from './PersonRow';

const NAME_LIMIT = 2;
const STATUS_PROPS = {
  done: { status: 'Done', statusColor: 'love' },
  away: { status: 'Away' },
  dropped: { status: 'Left', isAbsent: true },
};

/** Takes the place of the cards for whoever finishes first. */
export default function WaitingView({ session }) {
  const { user } = useAccount();
  const others = session.participants.filter(({ id }) => id !== user.id);
  const awaited = others.filter(({ status }) => status === 'here' || status === 'away');
  const finished = others.filter((participant) => !awaited.includes(participant));
  return (
    <Panel style={styles.panel}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Text variant="title" align="center" role="heading" aria-level={2}>
            Your votes are in
          </Text>
          <Text color="muted" align="center">
            {awaited.length > 0
              ? `Waiting for ${formatNames(awaited, NAME_LIMIT)}.`
              : 'Working out the results.'}
          </Text>
        </View>
        {[...awaited, ...finished].map((participant) => (
          <PersonRow
            key={participant.id}
            user={participant}
            status={`${participant.votedCount} of ${session.filmIds.length}`}
            {...STATUS_PROPS[participant.status]}
          >
            <ParticipantBar session={session} participant={participant} height={6} />
          </PersonRow>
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
