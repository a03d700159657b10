import { useAccount } from '../../context/AccountContext';
import { useStoredState } from '../../hooks/useStoredState';
import KeepFilmsPanel from './KeepFilmsPanel';

const DISMISSED = 'dismissed';

function FirstResultsOffer({ guestId, sessionId }) {
  const [offeredId, setOfferedId] = useStoredState(`keepFilmsOffer:${guestId}`, sessionId);
  if (offeredId !== sessionId) return null;
  return <KeepFilmsPanel sessionId={sessionId} onDismiss={() => setOfferedId(DISMISSED)} />;
}

/** Asks a guest to sign up, in the first results that they see and in no others. */
export default function KeepFilmsOffer({ sessionId }) {
  const { user } = useAccount();
  return user.isGuest ? <FirstResultsOffer guestId={user.id} sessionId={sessionId} /> : null;
}
