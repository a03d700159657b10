/** A browser's file chooser needs no permission. */
export async function getLibraryAccess() {
  return { granted: true, canAskAgain: true };
}

export const requestLibraryAccess = getLibraryAccess;
