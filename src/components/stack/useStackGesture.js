import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playThresholdFeedback } from '../../utils/feedback';
import { COMMIT_DISTANCE, findAction, readDrag } from './directions';
import { getCommittedDirection, getFurthestDistance } from './dragPath';
import { getEventTime } from './eventTime';

const MAX_TAP_DISTANCE = 6;
const SPRING_BACK = { damping: 22, stiffness: 260, mass: 1 };

/**
 * The one gesture of the whole stack. Its state is in a shared value, so a render cannot reset it.
 * It reads raw touches, because a Pan's translation omits the first move and its velocity needs
 * several, while a busy device merges a whole flick into one move or none.
 */
export function useStackGesture({ motion, cardCount, actions, isEnabled, onSwipe, onTap }) {
  const { topIndex, dragX, dragY, dismissCard } = motion;
  const drag = useSharedValue({ cardIndex: -1, start: null, path: [] });

  /** Adds the dragging finger's position in `event` to the path. Returns that sample, or null. */
  function recordSample(event) {
    'worklet';
    const { cardIndex, start, path } = drag.get();
    // A key press or an undo can replace the top card in the middle of a drag.
    if (cardIndex !== topIndex.get()) return null;
    const touch = event.changedTouches.find(({ id }) => id === start.id);
    if (!touch) return null;
    const sample = {
      x: touch.absoluteX - start.absoluteX,
      y: touch.absoluteY - start.absoluteY,
      time: getEventTime(),
    };
    drag.set({ cardIndex, start, path: [...path, sample] });
    return sample;
  }

  function isPastThreshold() {
    'worklet';
    const { direction, distance } = readDrag(dragX.get(), dragY.get());
    return distance >= COMMIT_DISTANCE && Boolean(findAction(actions, direction));
  }

  function returnCard() {
    'worklet';
    dragX.set(withSpring(0, SPRING_BACK));
    dragY.set(withSpring(0, SPRING_BACK));
  }

  const pan = Gesture.Pan()
    .withTestId('card-pan')
    .minDistance(MAX_TAP_DISTANCE)
    .onTouchesDown((event) => {
      if (event.numberOfTouches > event.changedTouches.length) return;
      drag.set({
        cardIndex: topIndex.get() < cardCount ? topIndex.get() : -1,
        start: event.changedTouches[0],
        path: [{ x: 0, y: 0, time: getEventTime() }],
      });
    })
    .onTouchesMove((event) => {
      const sample = recordSample(event);
      if (!sample || !isEnabled) return;
      const wasPastThreshold = isPastThreshold();
      dragX.set(sample.x);
      dragY.set(sample.y);
      if (isPastThreshold() && !wasPastThreshold) scheduleOnRN(playThresholdFeedback);
    })
    .onTouchesUp((event) => {
      if (!recordSample(event)) return;
      const { cardIndex, path } = drag.get();
      const action = findAction(actions, getCommittedDirection(path));
      if (action && isEnabled) {
        dismissCard(cardIndex, action);
        scheduleOnRN(onSwipe, cardIndex, action);
      } else {
        returnCard();
      }
    })
    .onTouchesCancelled(returnCard);

  const tap = Gesture.Tap()
    .withTestId('card-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd((event, wasReleased) => {
      // In a browser `maxDistance` misses a drag that arrives without a move.
      const isTap = wasReleased && getFurthestDistance(drag.get().path) <= MAX_TAP_DISTANCE;
      if (isTap && topIndex.get() < cardCount) {
        scheduleOnRN(onTap, topIndex.get(), { pageX: event.absoluteX, pageY: event.absoluteY });
      }
    });

  return Gesture.Race(pan, tap);
}
