import { formatUserName } from '../../utils/format';
import ProgressBar from '../ui/ProgressBar';

const STATUS_COLORS = { here: 'accent', done: 'love', away: 'muted', dropped: 'muted' };

export default function ParticipantBar({ session, participant, height }) {
  const { votedCount, status } = participant;
  const filmCount = session.filmIds.length;
  return (
    <ProgressBar
      label={`${formatUserName(participant)}, ${status}, ${votedCount} of ${filmCount}`}
      progress={votedCount / filmCount}
      color={STATUS_COLORS[status]}
      trackColor="track"
      height={height}
    />
  );
}
