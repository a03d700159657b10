/** Returns when the touch being handled happened, in ms. The UI thread handles a touch at once. */
export function getEventTime() {
  'worklet';
  return performance.now();
}
