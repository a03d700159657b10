import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const FRAME_DURATION_MS = 20;

/** Waits until the card whose description starts with `title` is on top. */
export function findTopCard(title) {
  return screen.findByLabelText(new RegExp(`^${title}\\. `));
}

/** Gives the stack a size, as the native layout would, so that it mounts its cards. */
export async function layOutCardStack() {
  const layout = { width: 358, height: 560 };
  fireEvent(await screen.findByTestId('card-stack'), 'layout', { nativeEvent: { layout } });
}

/** Drags the top card and releases it. `release` has the pan event's fields. */
export async function dragCard(release) {
  await act(async () => {
    // A re-rendered gesture gets its new callbacks on the next tick.
    await jest.advanceTimersByTimeAsync(FRAME_DURATION_MS);
    fireGestureHandler(getByGestureTestId('card-pan'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      {
        state: State.END,
        translationX: 0,
        translationY: 0,
        velocityX: 0,
        velocityY: 0,
        ...release,
      },
    ]);
    await jest.advanceTimersByTimeAsync(FRAME_DURATION_MS);
  });
}
