// A browser loads every screen but the Feed as a second script, after the first card.
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { AppError } from '../../rules/errors.js';
import LoadError from '../components/states/LoadError';
import Spinner from '../components/states/Spinner';

// Leaves the first card time to load its poster and paint.
const PRELOAD_DELAY_MS = 600;

const loaderStore = createStore(() => ({ screens: null, hasFailed: false }));

async function loadScreens() {
  try {
    loaderStore.setState({ screens: await import('../screens') });
  } catch (error) {
    console.warn('Cannot load the screens script.', error);
    loaderStore.setState({ hasFailed: true });
  }
}

window.addEventListener('online', loadScreens);

export function preloadScreens() {
  setTimeout(loadScreens, PRELOAD_DELAY_MS);
}

export function getScreen(name) {
  return function LoadedScreen(props) {
    const { screens, hasFailed } = useStore(loaderStore);
    useEffect(() => {
      if (!screens) loadScreens();
    }, [screens]);

    const Screen = screens?.[name];
    if (Screen) return <Screen {...props} />;
    if (!hasFailed) return <Spinner subject="this screen" />;
    // A new release replaces the script, so a retry needs the new page too.
    const retry = () => navigator.onLine && window.location.reload();
    return <LoadError subject="this screen" error={new AppError('offline')} onRetry={retry} />;
  };
}
