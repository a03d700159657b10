import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { ACTION_DIRECTIONS } from './directions';

// More than the number of swipes that can be undone, so an undone card returns the way it left.
export const EXIT_SLOT_COUNT = 32;

/**
 * The stack's state on the UI thread. It runs ahead of React, so the next card takes a swipe
 * without waiting for a render.
 */
export function useStackMotion(initialIndex) {
  const topIndex = useSharedValue(initialIndex);
  const dragX = useSharedValue(0);
  const dragY = useSharedValue(0);
  const exits = useSharedValue({});

  return useMemo(() => {
    function moveTo(index) {
      'worklet';
      topIndex.set(index);
      dragX.set(0);
      dragY.set(0);
    }

    function dismissCard(index, action) {
      'worklet';
      const exit = { direction: ACTION_DIRECTIONS[action], x: dragX.get(), y: dragY.get() };
      exits.set({ ...exits.get(), [index % EXIT_SLOT_COUNT]: exit });
      moveTo(index + 1);
    }

    return { topIndex, dragX, dragY, exits, moveTo, dismissCard };
  }, [topIndex, dragX, dragY, exits]);
}
