import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False while iOS only calls the app 'inactive', as under the Control Centre. */
export function useIsInBackground() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'background');
}
