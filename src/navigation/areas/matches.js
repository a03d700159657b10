import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import NewMatchNotice from '../../components/matches/NewMatchNotice';
import { useUnseenMatchCount } from '../../hooks/matches/useMatches';
import MatchesScreen from '../../screens/matches/MatchesScreen';
import MatchScreen from '../../screens/matches/MatchScreen';

export const tab = {
  name: 'Matches',
  path: 'app/matches',
  component: MatchesScreen,
  icon: HeartHandshake,
  useBadgeCount: useUnseenMatchCount,
};

export const screens = [{ name: 'Match', path: 'app/matches/:userId', component: MatchScreen }];

export const overlays = [NewMatchNotice];
