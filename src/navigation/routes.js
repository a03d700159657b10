// The server sends the web app only for "/" and for paths under app/ and join/.
import CircleUser from 'lucide-react-native/icons/circle-user';
import GalleryHorizontalEnd from 'lucide-react-native/icons/gallery-horizontal-end';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Swords from 'lucide-react-native/icons/swords';
import Users from 'lucide-react-native/icons/users';
import { useUnreadThreadCount } from '../hooks/chat/useThreads';
import { useUnseenMatchCount } from '../hooks/matches/useMatches';
import { useInvitationCount } from '../hooks/sessions/useSessionLists';
import { useTribeInvitationCount } from '../hooks/tribes/useTribes';
import DeleteAccountScreen from '../screens/account/DeleteAccountScreen';
import EditProfileScreen from '../screens/account/EditProfileScreen';
import ConversationsScreen from '../screens/chat/ConversationsScreen';
import DirectChatScreen from '../screens/chat/DirectChatScreen';
import PhotoScreen from '../screens/chat/PhotoScreen';
import TribeChatScreen from '../screens/chat/TribeChatScreen';
import CoupleScreen from '../screens/couples/CoupleScreen';
import FeedScreen from '../screens/films/FeedScreen';
import FilmScreen from '../screens/films/FilmScreen';
import SearchScreen from '../screens/films/SearchScreen';
import MatchesScreen from '../screens/matches/MatchesScreen';
import MatchScreen from '../screens/matches/MatchScreen';
import BlockListScreen from '../screens/profile/BlockListScreen';
import CreditsScreen from '../screens/profile/CreditsScreen';
import HistoryImportScreen from '../screens/profile/HistoryImportScreen';
import MyProfileScreen from '../screens/profile/MyProfileScreen';
import PreferencesScreen from '../screens/profile/PreferencesScreen';
import SubscriptionScreen from '../screens/profile/SubscriptionScreen';
import JoinLinkScreen from '../screens/sessions/JoinLinkScreen';
import NewSessionScreen from '../screens/sessions/NewSessionScreen';
import SessionInviteScreen from '../screens/sessions/SessionInviteScreen';
import SessionScreen from '../screens/sessions/SessionScreen';
import SessionSetupScreen from '../screens/sessions/SessionSetupScreen';
import SessionsScreen from '../screens/sessions/SessionsScreen';
import ModerationScreen from '../screens/takes/ModerationScreen';
import VaultScreen from '../screens/takes/VaultScreen';
import WriteTakeScreen from '../screens/takes/WriteTakeScreen';
import FindTribesScreen from '../screens/tribes/FindTribesScreen';
import NewPartyScreen from '../screens/tribes/NewPartyScreen';
import NewTribeScreen from '../screens/tribes/NewTribeScreen';
import TribeInviteScreen from '../screens/tribes/TribeInviteScreen';
import TribeScreen from '../screens/tribes/TribeScreen';
import TribesScreen from '../screens/tribes/TribesScreen';

// Messages open from the Matches tab.
const useMatchesBadgeCount = () => useUnseenMatchCount() + useUnreadThreadCount();

export const TABS = [
  { name: 'Feed', path: '', component: FeedScreen, icon: GalleryHorizontalEnd },
  {
    name: 'Matches',
    path: 'app/matches',
    component: MatchesScreen,
    icon: HeartHandshake,
    useBadgeCount: useMatchesBadgeCount,
  },
  {
    name: 'Sessions',
    path: 'app/sessions',
    component: SessionsScreen,
    icon: Swords,
    useBadgeCount: useInvitationCount,
  },
  {
    name: 'Tribes',
    path: 'app/tribes',
    component: TribesScreen,
    icon: Users,
    useBadgeCount: useTribeInvitationCount,
  },
  { name: 'Profile', path: 'app/profile', component: MyProfileScreen, icon: CircleUser },
];

/** The screens that stack above the tabs. */
export const SCREENS = [
  { name: 'Film', path: 'app/film/:filmId', component: FilmScreen },
  { name: 'WriteTake', path: 'app/film/:filmId/take', component: WriteTakeScreen },
  { name: 'Search', path: 'app/search', component: SearchScreen },
  { name: 'Vault', path: 'app/vault', component: VaultScreen },

  { name: 'Match', path: 'app/matches/:userId', component: MatchScreen },
  { name: 'Conversations', path: 'app/messages', component: ConversationsScreen },
  { name: 'DirectChat', path: 'app/messages/:userId', component: DirectChatScreen },
  { name: 'Photo', path: 'app/photo/:fileName', component: PhotoScreen },

  { name: 'NewSession', path: 'app/new-session', component: NewSessionScreen },
  { name: 'JoinLink', path: 'join/:code', component: JoinLinkScreen },
  // The back gesture of iOS would take over a swipe to the right.
  {
    name: 'Session',
    path: 'app/session/:sessionId',
    component: SessionScreen,
    options: { gestureEnabled: false },
  },
  { name: 'SessionInvite', path: 'app/session/:sessionId/invite', component: SessionInviteScreen },
  { name: 'SessionSetup', path: 'app/session/:sessionId/setup', component: SessionSetupScreen },
  { name: 'Couple', path: 'app/couple', component: CoupleScreen },

  { name: 'FindTribes', path: 'app/tribes/find', component: FindTribesScreen },
  { name: 'NewTribe', path: 'app/tribes/new', component: NewTribeScreen },
  { name: 'Tribe', path: 'app/tribes/:tribeId', component: TribeScreen },
  { name: 'TribeInvite', path: 'app/tribes/:tribeId/invite', component: TribeInviteScreen },
  { name: 'TribeChat', path: 'app/tribes/:tribeId/chat', component: TribeChatScreen },
  { name: 'NewParty', path: 'app/tribes/:tribeId/parties/new', component: NewPartyScreen },

  { name: 'EditProfile', path: 'app/edit-profile', component: EditProfileScreen },
  { name: 'HistoryImport', path: 'app/import', component: HistoryImportScreen },
  { name: 'Settings', path: 'app/settings', component: PreferencesScreen },
  { name: 'Subscription', path: 'app/subscription', component: SubscriptionScreen },
  { name: 'BlockList', path: 'app/blocked', component: BlockListScreen },
  { name: 'Moderation', path: 'app/moderation', component: ModerationScreen },
  { name: 'Credits', path: 'app/credits', component: CreditsScreen },
  { name: 'DeleteAccount', path: 'app/delete-account', component: DeleteAccountScreen },
];
