import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import Row from '../ui/Row';
import ParticipantAvatar from './ParticipantAvatar';
import ParticipantBar from './ParticipantBar';
import RoomPeopleButton from './RoomPeopleButton';

// With more people than this, each bar moves under its avatar so that eight fit on one line.
const MAX_INLINE_COUNT = 3;

function ProgressStrip({ session }) {
  const isInline = session.participants.length <= MAX_INLINE_COUNT;
  return (
    <Row gap={isInline ? 'md' : 'sm'}>
      {session.participants.map((participant) => (
        <View key={participant.id} style={[styles.person, isInline && styles.inlinePerson]}>
          <ParticipantAvatar participant={participant} />
          <View style={isInline ? styles.inlineBar : styles.stackedBar}>
            <ParticipantBar session={session} participant={participant} height={isInline ? 6 : 4} />
          </View>
        </View>
      ))}
      {session.kind === 'friends' && <RoomPeopleButton session={session} style={styles.button} />}
    </Row>
  );
}

export default memo(ProgressStrip);

const styles = StyleSheet.create({
  person: { flex: 1, alignItems: 'center', gap: spacing.xs },
  inlinePerson: { flexDirection: 'row', gap: spacing.sm },
  inlineBar: { flex: 1 },
  // Its touch target is larger than the space that it takes in the row.
  button: { margin: -spacing.sm - spacing.xxs },
  stackedBar: { alignSelf: 'stretch' },
});
