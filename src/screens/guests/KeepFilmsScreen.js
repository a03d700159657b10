import { useAccount } from '../../context/AccountContext';
import { setInitialPath } from '../../navigation/initialPath';
import { transferStoredVotes } from '../../services/voteQueue';
import WelcomeScreen from '../account/WelcomeScreen';

/** Signs a guest up or in. The request has the guest's token, so the server moves their sessions. */
export default function KeepFilmsScreen({ route }) {
  const guest = useAccount().user;
  const sessionId = route.params?.sessionId;

  async function prepareAccount(user) {
    await transferStoredVotes(guest.id, user.id);
    setInitialPath(sessionId ? `/app/session/${sessionId}` : '/app/sessions');
  }

  return (
    <WelcomeScreen
      heading="Keep your films."
      message="Sign up, or sign in to the account you have. Your sessions and votes come with you."
      prepareAccount={prepareAccount}
    />
  );
}
