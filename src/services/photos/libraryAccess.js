import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library/legacy';

const IS_WRITE_ONLY = false;
// Without this list, Android also asks for videos and audio.
const MEDIA_TYPES = ['photo'];

/** Resolves to 'granted', 'denied' or 'undetermined'. */
export async function getLibraryAccess() {
  const { status } = await getPermissionsAsync(IS_WRITE_ONLY, MEDIA_TYPES);
  return status;
}

/** Shows the system's prompt if the user has not decided yet. Resolves like getLibraryAccess(). */
export async function requestLibraryAccess() {
  try {
    const { status } = await requestPermissionsAsync(IS_WRITE_ONLY, MEDIA_TYPES);
    return status;
  } catch (error) {
    // Expo Go on Android cannot ask. Its picker still hands over the one photo that is chosen.
    console.warn('Cannot request photo library access.', error);
    return 'undetermined';
  }
}
