import { createURL } from 'expo-linking';
import { storePendingLink } from './pendingLink';

/** Sets the page on which the next account opens. */
export function setInitialPath(path) {
  storePendingLink(createURL(path));
}
