import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library/legacy';

const IS_WRITE_ONLY = false;
// From Android 13 on, nothing is requested: Google Play restricts READ_MEDIA_IMAGES, and the
// system's picker works without it.
const GRANULAR_PERMISSIONS = [];

/** Resolves to `{ granted, canAskAgain }`. */
export function getLibraryAccess() {
  return getPermissionsAsync(IS_WRITE_ONLY, GRANULAR_PERMISSIONS);
}

/** Shows the system's prompt if it may still ask. Resolves like getLibraryAccess(). */
export function requestLibraryAccess() {
  return requestPermissionsAsync(IS_WRITE_ONLY, GRANULAR_PERMISSIONS);
}
