import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  clearTapGuard,
  isNearLastTap,
  recordTap,
  REPEAT_TAP_RADIUS,
  tapGuardStore,
} from '../../services/tapGuard';

const REPEAT_TAP_TIMEOUT_MS = 500;
const FULL_SCREEN_TIMEOUT_MS = 800;

function getFrame({ isFullScreen, lastTap }) {
  if (isFullScreen) return StyleSheet.absoluteFill;
  return {
    position: 'absolute',
    left: lastTap.pageX - REPEAT_TAP_RADIUS,
    top: lastTap.pageY - REPEAT_TAP_RADIUS,
    width: 2 * REPEAT_TAP_RADIUS,
    height: 2 * REPEAT_TAP_RADIUS,
  };
}

// Someone who drags has stopped tapping, and must be able to scroll.
function handleMove({ nativeEvent }) {
  if (!isNearLastTap(nativeEvent)) clearTapGuard();
}

/**
 * An invisible view that absorbs the second tap of a double tap, and the click that a browser
 * emulates after a touch, whatever has appeared under the finger. Each absorbed tap restarts its
 * timeout. It must be the last child of a view that fills the window.
 */
export default function TapGuard() {
  const guard = useStore(tapGuardStore, (state) => state.guard);

  // The timeout starts after the render that the tap caused, however long that took.
  useEffect(() => {
    if (!guard) return undefined;
    const timeoutMs = guard.isFullScreen ? FULL_SCREEN_TIMEOUT_MS : REPEAT_TAP_TIMEOUT_MS;
    const timer = setTimeout(clearTapGuard, timeoutMs);
    return () => clearTimeout(timer);
  }, [guard]);

  if (!guard) return null;
  return (
    <View
      testID="tap-guard"
      collapsable={false}
      style={getFrame(guard)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => recordTap(nativeEvent)}
      onResponderMove={handleMove}
    />
  );
}
