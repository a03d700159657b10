import { ACTION_STYLES } from './swipeActions';

/** How each of a user's lists looks, and what it says while it is empty. */
export const FILM_LIST_STYLES = {
  watchlist: {
    ...ACTION_STYLES.save,
    label: 'Watchlist',
    subject: 'your watchlist',
    emptyTitle: 'Swipe up to save films',
    emptyMessage: 'They wait here for your next film night.',
  },
  loved: {
    ...ACTION_STYLES.love,
    label: 'Loved',
    subject: 'the films you loved',
    emptyTitle: 'Nothing loved yet',
    emptyMessage: 'Swipe right on a film that you love.',
  },
  hated: {
    ...ACTION_STYLES.hate,
    label: 'Hated',
    subject: 'the films you hated',
    emptyTitle: 'Nothing hated yet',
    emptyMessage: 'Swipe left on a film that you hate.',
  },
  seen: {
    ...ACTION_STYLES.seen,
    label: 'Seen',
    subject: 'the films you’ve seen',
    emptyTitle: 'Nothing seen yet',
    emptyMessage: 'Films that you’ve seen stay out of your sessions, unless you ask for rewatches.',
  },
};
