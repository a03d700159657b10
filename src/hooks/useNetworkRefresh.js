import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../context/AccountContext';
import { refreshNetworkState } from '../services/networkState';

/** Refreshes the network state whenever the app returns to the foreground. */
export function useNetworkRefresh() {
  const api = useApi();
  useEffect(
    () => focusManager.subscribe((isFocused) => isFocused && refreshNetworkState(api)),
    [api],
  );
}
