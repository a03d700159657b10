import { useKeepAwake } from 'expo-keep-awake';
import { useIsInBackground } from '../../hooks/useIsInBackground';

function WakeLock() {
  // Releasing fails where the lock was never granted, as on a page without https.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on. A browser releases the lock of a hidden page, so a return takes it again. */
export default function KeepAwake() {
  return useIsInBackground() ? null : <WakeLock />;
}
