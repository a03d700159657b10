import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const FRAME_DURATION_MS = 20;
// Gesture Handler's own `fireGestureHandler` cannot send touch events.
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3 };

/** Waits until the card whose description starts with `title` is on top. */
export function findTopCard(title) {
  return screen.findByLabelText(new RegExp(`^${title}\\. `));
}

/** Gives the stack a size, as the native layout would, so that it mounts its cards. */
export async function layOutCardStack() {
  const layout = { width: 358, height: 560 };
  fireEvent(await screen.findByTestId('card-stack'), 'layout', { nativeEvent: { layout } });
}

function emitTouch(eventType, absoluteX, absoluteY) {
  const touches = [{ id: 0, absoluteX, absoluteY }];
  DeviceEventEmitter.emit('onGestureHandlerEvent', {
    handlerTag: getByGestureTestId('card-pan').handlerTag,
    eventType,
    numberOfTouches: 1,
    allTouches: touches,
    changedTouches: touches,
  });
}

/** Drags the top card in one move and releases it. */
export async function dragCard({ translationX = 0, translationY = 0, durationMs = 300 }) {
  await act(async () => {
    // A re-rendered gesture gets its new callbacks on the next tick.
    await jest.advanceTimersByTimeAsync(FRAME_DURATION_MS);
    emitTouch(TOUCH_EVENT_TYPES.down, 0, 0);
    await jest.advanceTimersByTimeAsync(durationMs);
    emitTouch(TOUCH_EVENT_TYPES.move, translationX, translationY);
    emitTouch(TOUCH_EVENT_TYPES.up, translationX, translationY);
    await jest.advanceTimersByTimeAsync(FRAME_DURATION_MS);
  });
}
