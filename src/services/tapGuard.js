import { createStore } from 'zustand/vanilla';
import { sizes } from '../theme/tokens';

/** Half the side of the square around a tap in which another tap counts as a repeat of it. */
export const REPEAT_TAP_RADIUS = sizes.touchTarget / 2;

/**
 * `guard` is where taps are ignored for now: around `lastTap` (`{ pageX, pageY }`), or everywhere
 * if it `isFullScreen`. TapGuard covers that area and clears it after a timeout.
 */
export const tapGuardStore = createStore(() => ({ guard: null }));

export function isNearLastTap({ pageX, pageY }) {
  const lastTap = tapGuardStore.getState().guard?.lastTap;
  if (!lastTap) return false;
  const distance = Math.max(Math.abs(pageX - lastTap.pageX), Math.abs(pageY - lastTap.pageY));
  return distance <= REPEAT_TAP_RADIUS;
}

export function recordTap({ pageX, pageY }) {
  tapGuardStore.setState(({ guard }) => ({ guard: { ...guard, lastTap: { pageX, pageY } } }));
}

/**
 * Records `tap`, and returns false if it repeats the last one. On a phone the second tap can reach
 * its control before TapGuard has rendered. A key or a screen reader gives no position.
 */
export function acceptTap(tap) {
  if (!tap?.pageX && !tap?.pageY) return true;
  const isRepeat = isNearLastTap(tap);
  recordTap(tap);
  return !isRepeat;
}

/** Ignores all taps until the user pauses. Call it when the screen changes under their finger. */
export function guardFullScreen() {
  tapGuardStore.setState({ guard: { isFullScreen: true } });
}

export function clearTapGuard() {
  tapGuardStore.setState({ guard: null });
}
