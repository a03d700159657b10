// Each swipe action's direction, and how a drag is read. These functions run on the UI thread.

export const ACTION_VECTORS = {
  love: { x: 1, y: 0 },
  hate: { x: -1, y: 0 },
  save: { x: 0, y: -1 },
  skip: { x: 0, y: 1 },
};

export const COMMIT_DISTANCE = 110;
const FLICK_DISTANCE = 40;
// In points per second.
const FLICK_SPEED = 500;
const TILT_DEGREES_PER_POINT = 0.05;

export function getDragTransform(x, y) {
  'worklet';
  return [{ translateX: x }, { translateY: y }, { rotate: `${x * TILT_DEGREES_PER_POINT}deg` }];
}

/** Returns the action that a drag by `x` and `y` points to, and how far it has gone that way. */
export function readDrag(x, y) {
  'worklet';
  if (Math.abs(x) >= Math.abs(y)) return { action: x > 0 ? 'love' : 'hate', distance: Math.abs(x) };
  return { action: y > 0 ? 'skip' : 'save', distance: Math.abs(y) };
}

/**
 * Returns the action that releasing the drag commits, or null. Speed only lowers the threshold,
 * because browsers can report a release velocity with the wrong sign.
 */
export function getCommittedAction(x, y, speed) {
  'worklet';
  const { action, distance } = readDrag(x, y);
  return distance >= (speed >= FLICK_SPEED ? FLICK_DISTANCE : COMMIT_DISTANCE) ? action : null;
}
