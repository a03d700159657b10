// A browser loads the signed-in app as a second script, for which the sign-in form does not wait.
// Importing this module starts the download.
import 'expo'; // Installs the script loader that import() calls.
import { createStore } from 'zustand/vanilla';

export const scriptStore = createStore(() => ({ LoadedApp: null, hasFailed: false }));

async function loadScript() {
  scriptStore.setState({ hasFailed: false });
  try {
    // With its extension, the path names the phones' file instead of SignedInApp.web.js.
    const { default: LoadedApp } = await import('./SignedInApp.js');
    scriptStore.setState({ LoadedApp });
  } catch (error) {
    console.warn('Cannot load the script of the signed-in app.', error);
    scriptStore.setState({ hasFailed: true });
  }
}

loadScript();
window.addEventListener('online', loadScript);
