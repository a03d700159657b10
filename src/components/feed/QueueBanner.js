import { useStore } from 'zustand';
import { useSwipeQueue } from '../../context/SwipeQueueContext';
import { formatCount } from '../../utils/format';
import OfflineBanner from '../states/OfflineBanner';

// One tap can queue several entries for its film, as an answer to "How was it?" does.
const countFilms = (entries) => new Set(entries.map((entry) => entry.filmId)).size;

/** Says how many swipes are waiting, and why, once an attempt to send them has failed. */
export default function QueueBanner() {
  const { store } = useSwipeQueue();
  const count = useStore(store, ({ error, entries }) => (error ? countFilms(entries) : 0));
  const hasServerAnswered = useStore(store, ({ error }) => error?.status > 0);
  return (
    <OfflineBanner
      isDisconnected={count > 0}
      isServerAtFault={hasServerAnswered}
      detail={count > 0 && `${formatCount(count, 'swipe')} waiting`}
    />
  );
}
