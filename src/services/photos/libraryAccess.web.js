/** A browser's file chooser needs no permission. */
export async function getLibraryAccess() {
  return 'granted';
}

export const requestLibraryAccess = getLibraryAccess;
