import { useAccount } from '../../context/AccountContext';
import { useRealtimeEvent } from '../../context/RealtimeContext';
import { useOpenFilm } from '../../hooks/films/useFilm';
import { useOpenViewings, useRefreshViewings } from '../../hooks/viewings/useViewings';
import { showToast } from '../../services/toasts';
import { formatUserName } from '../../utils/format';

/** Keeps the viewings current, and announces a film that someone else chose from the shelf. */
export default function ViewingSync() {
  const { user } = useAccount();
  const openFilm = useOpenFilm();
  const refreshViewings = useRefreshViewings();
  // An observer keeps the list loading on screens that do not show it.
  useOpenViewings();

  useRealtimeEvent('viewingsChanged', async ({ chosenViewingId }) => {
    const viewing = (await refreshViewings()).find(({ id }) => id === chosenViewingId);
    // A session's results announce their own pick.
    if (!viewing || viewing.sessionId || viewing.chooser.id === user.id) return;
    const { chooser, film } = viewing;
    const action = { label: 'See film', onPress: () => openFilm(film) };
    showToast(`${formatUserName(chooser)} chose ${film.title} for tonight`, action);
  });

  return null;
}
