import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useAccount } from '../../context/AccountContext';
import { useOpenSession } from '../../hooks/sessions/useOpenSession';
import { formatDate } from '../../utils/format';
import { formatNames } from '../../utils/sessionText';
import Poster from '../films/Poster';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';

const NAME_LIMIT = 2;
const PICTURE_WIDTH = 40;

function getTitle({ state, pick, votedCount, filmCount }) {
  if (state === 'lobby') return 'Waiting to start';
  if (state === 'finished') return pick?.title ?? 'No pick';
  return votedCount < filmCount
    ? `Film ${votedCount + 1} of ${filmCount}`
    : 'Waiting for the others';
}

/** An open or finished session on the Sessions tab. */
export default function SessionRow({ summary }) {
  const { user } = useAccount();
  const openSession = useOpenSession();
  const { id, pick, participants, endedAt } = summary;
  const others = participants.filter((participant) => participant.id !== user.id);
  const company = others.length > 0 ? `With ${formatNames(others, NAME_LIMIT)}` : 'Just you so far';

  return (
    <ListRow
      leading={
        pick ? (
          <Poster film={pick} width={PICTURE_WIDTH} />
        ) : (
          <Avatar user={others[0] ?? user} size={PICTURE_WIDTH} />
        )
      }
      title={getTitle(summary)}
      subtitle={endedAt ? `${company} · ${formatDate(endedAt)}` : company}
      trailing={<Icon icon={ChevronRight} color={endedAt ? 'muted' : 'accent'} />}
      onPress={() => openSession(id)}
    />
  );
}
