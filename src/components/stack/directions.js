// Each swipe action's direction, and how a drag is read. These functions run on the UI thread.

/** A stack offers `save` or `seen`, never both. */
export const ACTION_DIRECTIONS = {
  love: 'right',
  hate: 'left',
  skip: 'down',
  save: 'up',
  seen: 'up',
};

export const DIRECTION_VECTORS = {
  right: { x: 1, y: 0 },
  left: { x: -1, y: 0 },
  down: { x: 0, y: 1 },
  up: { x: 0, y: -1 },
};

export const COMMIT_DISTANCE = 110;
const TILT_DEGREES_PER_POINT = 0.05;

/** Returns the one of `actions` that lies in `direction`, or undefined. */
export function findAction(actions, direction) {
  'worklet';
  return actions.find((action) => ACTION_DIRECTIONS[action] === direction);
}

export function getDragTransform(x, y) {
  'worklet';
  return [{ translateX: x }, { translateY: y }, { rotate: `${x * TILT_DEGREES_PER_POINT}deg` }];
}

/** Returns the main direction of a drag by `x` and `y`, and its distance in that direction. */
export function readDrag(x, y) {
  'worklet';
  if (Math.abs(x) < Math.abs(y)) return { direction: y > 0 ? 'down' : 'up', distance: Math.abs(y) };
  return { direction: x > 0 ? 'right' : 'left', distance: Math.abs(x) };
}
