import { useNavigation } from '@react-navigation/native';
import { useRealtimeEvent } from '../../context/RealtimeContext';
import { useRefreshMatches } from '../../hooks/matches/useMatches';
import { showToast } from '../../services/toasts';

/** Announces the first unseen match on the Feed. Later ones only raise the tab's badge. */
export default function NewMatchNotice() {
  const navigation = useNavigation();
  const refreshMatches = useRefreshMatches();

  useRealtimeEvent('matchesChanged', async () => {
    const isFirstUnseen = await refreshMatches();
    if (!isFirstUnseen || navigation.getCurrentRoute()?.name !== 'Feed') return;
    showToast('Someone shares your taste', {
      label: 'See who',
      onPress: () => navigation.navigate('Tabs', { screen: 'Matches' }, { pop: true }),
    });
  });

  return null;
}
