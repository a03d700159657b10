import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { isServerReachable } from '../api/account';

/** Makes react-query's onlineManager follow the device's connection. */
export function trackNetworkState() {
  // By default NetInfo polls a third party's URL. Only the link state is used here.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
}

/** Reads the state again, because iOS reports no change while the app is in the background. */
export async function refreshNetworkState(api) {
  const { isConnected } = await NetInfo.refresh();
  // On iOS the native module answers from its cache, which can have missed the same change.
  if (isConnected === false && (await isServerReachable(api))) onlineManager.setOnline(true);
}
