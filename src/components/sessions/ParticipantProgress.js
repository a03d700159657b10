import ParticipantBar from './ParticipantBar';
import PersonRow from './PersonRow';

const STATUS_PROPS = {
  done: { status: 'Done', statusColor: 'love' },
  away: { status: 'Away' },
  dropped: { status: 'Left', isAbsent: true },
};

/** A participant of an active session, by name, with how far they are through the deck. */
export default function ParticipantProgress({ session, participant, action }) {
  return (
    <PersonRow
      user={participant}
      status={`${participant.votedCount} of ${session.filmIds.length}`}
      {...STATUS_PROPS[participant.status]}
      action={action}
    >
      <ParticipantBar session={session} participant={participant} height={6} />
    </PersonRow>
  );
}
