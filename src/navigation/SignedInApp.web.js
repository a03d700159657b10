// A browser loads the signed-in app as a second script, for which the sign-in form does not wait.
import 'expo'; // Installs the script loader that import() calls.
import { useQuery } from '@tanstack/react-query';
import { AppError } from '../../rules/errors.js';
import Logo from '../components/layout/Logo';
import Screen from '../components/layout/Screen';
import LoadError from '../components/states/LoadError';
import Spinner from '../components/states/Spinner';

async function loadApp() {
  // With its extension, the path names the phones' file instead of this one.
  return (await import('./SignedInApp.js')).default;
}

// A new release replaces the script, so a retry needs the new page too.
function reloadPage() {
  if (navigator.onLine) window.location.reload();
}

// Starts the download while the first script is still being evaluated.
loadApp().catch((error) => console.warn('Cannot preload the signed-in app.', error));

export default function SignedInApp() {
  const { data: LoadedApp, isError } = useQuery({
    queryKey: ['signedInApp'],
    queryFn: loadApp,
    staleTime: 'static',
  });

  if (LoadedApp) return <LoadedApp />;
  return (
    <Screen title={<Logo />}>
      {isError ? (
        <LoadError subject="Thumbwar" error={new AppError('offline')} onRetry={reloadPage} />
      ) : (
        <Spinner subject="Thumbwar" />
      )}
    </Screen>
  );
}
