// Reads a drag's path: its samples `{ x, y, time }`, as offsets from where the finger went down.
// These functions run on the UI thread.
import { COMMIT_DISTANCE, DIRECTION_VECTORS, readDrag } from './directions';

const FLICK_DISTANCE = 40;
const FLICK_POINTS_PER_MS = 0.5;
// A card that is pulled back this far from its furthest point is being put back, not flicked.
const RETREAT_DISTANCE = 20;

export function getFurthestDistance(path) {
  'worklet';
  return path.reduce((furthest, { x, y }) => Math.max(furthest, Math.hypot(x, y)), 0);
}

function isFlick(path, direction) {
  'worklet';
  const end = path[path.length - 1];
  if (getFurthestDistance(path) - Math.hypot(end.x, end.y) > RETREAT_DISTANCE) return false;
  const vector = DIRECTION_VECTORS[direction];
  return path.some(({ x, y, time }) => {
    const distance = (end.x - x) * vector.x + (end.y - y) * vector.y;
    return distance >= FLICK_DISTANCE && distance >= FLICK_POINTS_PER_MS * (end.time - time);
  });
}

/** Returns the direction that releasing at the end of `path` commits, or null. */
export function getCommittedDirection(path) {
  'worklet';
  const end = path[path.length - 1];
  const { direction, distance } = readDrag(end.x, end.y);
  const threshold = isFlick(path, direction) ? FLICK_DISTANCE : COMMIT_DISTANCE;
  return distance >= threshold ? direction : null;
}
