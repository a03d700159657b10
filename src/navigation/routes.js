// The server sends the web app only for "/" and for paths under app/ and join/.
import CircleUser from 'lucide-react-native/icons/circle-user';
import GalleryHorizontalEnd from 'lucide-react-native/icons/gallery-horizontal-end';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Swords from 'lucide-react-native/icons/swords';
import Users from 'lucide-react-native/icons/users';
import { useUnseenMatchCount } from '../hooks/matches/useMatches';
import { useInvitationCount } from '../hooks/sessions/useSessionLists';
import { useTribeInvitationCount } from '../hooks/tribes/useTribes';
import FeedScreen from '../screens/films/FeedScreen';
import { getScreen } from './screenLoader';

/** `name` is also the screen's export from src/screens/index.js. */
function defineRoute(name, path, details) {
  return { name, path, component: getScreen(name), ...details };
}

export const TABS = [
  { name: 'Feed', path: '', component: FeedScreen, icon: GalleryHorizontalEnd },
  defineRoute('Matches', 'app/matches', {
    icon: HeartHandshake,
    useBadgeCount: useUnseenMatchCount,
  }),
  defineRoute('Sessions', 'app/sessions', { icon: Swords, useBadgeCount: useInvitationCount }),
  defineRoute('Tribes', 'app/tribes', { icon: Users, useBadgeCount: useTribeInvitationCount }),
  defineRoute('Profile', 'app/profile', { icon: CircleUser }),
];

/** The screens that stack above the tabs. */
export const SCREENS = [
  defineRoute('Film', 'app/film/:filmId'),
  defineRoute('WriteTake', 'app/film/:filmId/take'),
  defineRoute('Search', 'app/search'),
  defineRoute('Vault', 'app/vault'),

  defineRoute('Match', 'app/matches/:userId'),
  defineRoute('Conversations', 'app/messages'),
  defineRoute('DirectChat', 'app/messages/:userId'),

  defineRoute('NewSession', 'app/new-session'),
  defineRoute('JoinLink', 'join/:code'),
  // The back gesture of iOS would take over a swipe to the right.
  defineRoute('Session', 'app/session/:sessionId', { options: { gestureEnabled: false } }),
  defineRoute('SessionInvite', 'app/session/:sessionId/invite'),
  defineRoute('Couple', 'app/couple'),

  defineRoute('FindTribes', 'app/tribes/find'),
  defineRoute('NewTribe', 'app/tribes/new'),
  defineRoute('Tribe', 'app/tribes/:tribeId'),
  defineRoute('TribeInvite', 'app/tribes/:tribeId/invite'),
  defineRoute('TribeChat', 'app/tribes/:tribeId/chat'),
  defineRoute('NewParty', 'app/tribes/:tribeId/parties/new'),

  defineRoute('EditProfile', 'app/edit-profile'),
  defineRoute('Settings', 'app/settings'),
  defineRoute('Subscription', 'app/subscription'),
  defineRoute('BlockList', 'app/blocked'),
  defineRoute('Moderation', 'app/moderation'),
  defineRoute('Credits', 'app/credits'),
  defineRoute('DeleteAccount', 'app/delete-account'),
];
