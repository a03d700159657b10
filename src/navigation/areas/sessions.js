import Swords from 'lucide-react-native/icons/swords';
import InvitationOverlay from '../../components/sessions/InvitationOverlay';
import { useInvitationCount } from '../../hooks/sessions/useSessionLists';
import CoupleScreen from '../../screens/couples/CoupleScreen';
import JoinLinkScreen from '../../screens/sessions/JoinLinkScreen';
import NewSessionScreen from '../../screens/sessions/NewSessionScreen';
import SessionInviteScreen from '../../screens/sessions/SessionInviteScreen';
import SessionScreen from '../../screens/sessions/SessionScreen';
import SessionsScreen from '../../screens/sessions/SessionsScreen';

export const tab = {
  name: 'Sessions',
  path: 'app/sessions',
  component: SessionsScreen,
  icon: Swords,
  useBadgeCount: useInvitationCount,
};

export const screens = [
  { name: 'NewSession', path: 'app/new-session', component: NewSessionScreen },
  { name: 'JoinLink', path: 'join/:code', component: JoinLinkScreen },
  {
    name: 'Session',
    path: 'app/session/:sessionId',
    component: SessionScreen,
    // The back gesture of iOS would take over a swipe to the right.
    options: { gestureEnabled: false },
  },
  { name: 'SessionInvite', path: 'app/session/:sessionId/invite', component: SessionInviteScreen },
  { name: 'Couple', path: 'app/couple', component: CoupleScreen },
];

export const overlays = [InvitationOverlay];
