/**
 * A ref callback. Chromium starts an invisible fling after a flick, even with `touch-action: none`,
 * and the next tap then only stops that fling. Cancelled moves start none.
 */
export function preventFling(element) {
  element?.addEventListener('touchmove', cancelEvent, { passive: false });
}

function cancelEvent(event) {
  if (event.cancelable) event.preventDefault();
}
