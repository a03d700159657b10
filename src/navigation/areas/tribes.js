import Users from 'lucide-react-native/icons/users';
import TribeSync from '../../components/tribes/TribeSync';
import { useTribeInvitationCount } from '../../hooks/tribes/useTribes';
import ConversationsScreen from '../../screens/chat/ConversationsScreen';
import DirectChatScreen from '../../screens/chat/DirectChatScreen';
import TribeChatScreen from '../../screens/chat/TribeChatScreen';
import FindTribesScreen from '../../screens/tribes/FindTribesScreen';
import NewPartyScreen from '../../screens/tribes/NewPartyScreen';
import NewTribeScreen from '../../screens/tribes/NewTribeScreen';
import TribeInviteScreen from '../../screens/tribes/TribeInviteScreen';
import TribeScreen from '../../screens/tribes/TribeScreen';
import TribesScreen from '../../screens/tribes/TribesScreen';

export const tab = {
  name: 'Tribes',
  path: 'app/tribes',
  component: TribesScreen,
  icon: Users,
  useBadgeCount: useTribeInvitationCount,
};

export const screens = [
  { name: 'FindTribes', path: 'app/tribes/find', component: FindTribesScreen },
  { name: 'NewTribe', path: 'app/tribes/new', component: NewTribeScreen },
  { name: 'Tribe', path: 'app/tribes/:tribeId', component: TribeScreen },
  { name: 'TribeInvite', path: 'app/tribes/:tribeId/invite', component: TribeInviteScreen },
  { name: 'NewParty', path: 'app/tribes/:tribeId/parties/new', component: NewPartyScreen },
  { name: 'TribeChat', path: 'app/tribes/:tribeId/chat', component: TribeChatScreen },
  { name: 'Conversations', path: 'app/messages', component: ConversationsScreen },
  { name: 'DirectChat', path: 'app/messages/:userId', component: DirectChatScreen },
];

export const overlays = [TribeSync];
