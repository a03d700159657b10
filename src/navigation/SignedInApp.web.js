// A browser loads the signed-in app as a second script, for which the sign-in form does not wait.
import 'expo'; // Installs the script loader that import() calls.
import { lazy, Suspense } from 'react';
import { AppError } from '../../rules/errors.js';
import LoadError from '../components/states/LoadError';
import Spinner from '../components/states/Spinner';

function ScriptError() {
  // A new release replaces the script, so a retry needs the new page too.
  const reloadPage = () => navigator.onLine && window.location.reload();
  return <LoadError subject="Thumbwar" error={new AppError('offline')} onRetry={reloadPage} />;
}

// With its extension, the path names the phones' file instead of this one.
const modulePromise = import('./SignedInApp.js').catch((error) => {
  console.warn('Cannot load the script of the signed-in app.', error);
  return { default: ScriptError };
});
const LoadedApp = lazy(() => modulePromise);

export default function SignedInApp() {
  return (
    <Suspense fallback={<Spinner subject="Thumbwar" />}>
      <LoadedApp />
    </Suspense>
  );
}
