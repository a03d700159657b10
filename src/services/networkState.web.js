import { onlineManager } from '@tanstack/react-query';

export function refreshNetworkState() {
  onlineManager.setOnline(navigator.onLine);
}

// onlineManager follows the window's online and offline events, but needs the initial state.
export const trackNetworkState = refreshNetworkState;
