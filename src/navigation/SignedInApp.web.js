import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { AppError } from '../../rules/errors.js';
import Logo from '../components/layout/Logo';
import Screen from '../components/layout/Screen';
import LoadError from '../components/states/LoadError';
import Spinner from '../components/states/Spinner';
import { useAccount } from '../context/AccountContext';
import { usePosterPrefetch } from '../hooks/films/usePosterPrefetch';
import { preloadFeedDeck } from '../services/feedDeck';
import { scriptStore } from './signedInScript.web';

// A new release replaces the script, so a retry needs the new page too.
function reloadPage() {
  if (navigator.onLine) window.location.reload();
}

/** Loads the feed's first cards and its top poster beside the script, instead of after it. */
function FeedPreloader() {
  const { api, user } = useAccount();
  const [films, setFilms] = useState([]);
  usePosterPrefetch(films.slice(0, 1));

  useEffect(() => {
    const controller = new AbortController();
    preloadFeedDeck({ api, userId: user.id, signal: controller.signal }).then(setFilms, (error) =>
      console.warn('Cannot preload the feed.', error),
    );
    return () => controller.abort();
  }, [api, user.id]);

  return null;
}

/** Shows a loading screen until the script with SignedInApp.js has arrived. */
export default function SignedInApp() {
  const { user } = useAccount();
  const { LoadedApp, hasFailed } = useStore(scriptStore);
  if (LoadedApp) return <LoadedApp />;

  const opensOnFeed = Boolean(user.handle) && window.location.pathname === '/';
  return (
    <Screen title={<Logo />}>
      {hasFailed ? (
        <LoadError subject="Thumbwar" error={new AppError('offline')} onRetry={reloadPage} />
      ) : (
        <Spinner subject="Thumbwar" />
      )}
      {opensOnFeed && <FeedPreloader />}
    </Screen>
  );
}
