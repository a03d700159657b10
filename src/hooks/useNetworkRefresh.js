import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isServerReachable } from '../api/account';
import { useApi } from '../context/AccountContext';

async function refreshNetworkState(api) {
  const { isConnected } = await NetInfo.refresh();
  // On iOS the native module answers from its cache, which can have missed the same event.
  if (isConnected === false && (await isServerReachable(api))) onlineManager.setOnline(true);
}

/** Reads the network state on each return to the app. iOS reports no change in the background. */
export function useNetworkRefresh() {
  const api = useApi();
  useEffect(
    () => focusManager.subscribe((isFocused) => isFocused && refreshNetworkState(api)),
    [api],
  );
}
