import { useNavigation } from '@react-navigation/native';
import { useRealtimeEvent } from '../../context/RealtimeContext';
import { useRefreshMatches } from '../../hooks/matches/useMatches';
import { hideToast, showToast } from '../../services/toasts';

/** Announces the first unseen match while the Feed is open. Later ones only raise the tab's badge. */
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
    const unsubscribe = navigation.addListener('state', () => {
      hideToast();
      unsubscribe();
    });
  });

  return null;
}
