import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { markThreadRead } from '../../api/chat';
import { useApi } from '../../context/AccountContext';
import { useRealtimeStatus } from '../../context/RealtimeContext';

/** Marks a thread as read up to `messageId`, whenever the user is connected and looking at it. */
export function useReadMark(threadId, messageId) {
  const api = useApi();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isConnected = useRealtimeStatus() === 'open';
  const isReading = isScreenFocused && isAppActive && isConnected;

  useEffect(() => {
    if (!isReading || !messageId) return;
    markThreadRead(api, threadId, messageId).catch((error) =>
      console.warn('Cannot mark the thread as read.', error),
    );
  }, [api, threadId, messageId, isReading]);
}
