import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playThresholdFeedback } from '../../utils/feedback';
import { findAction, getCommittedDirection } from './directions';

const DRAG_START_DISTANCE = 6;
// A card that is pulled back this far from its furthest point is being put back, not flicked.
const RETREAT_DISTANCE = 20;
const SPRING_BACK = { damping: 22, stiffness: 260, mass: 1 };

/** The one gesture of the whole stack. Its state is in shared values, so a render cannot reset it. */
export function useStackGesture({ motion, cardCount, actions, isEnabled, onSwipe, onTap }) {
  const { topIndex, dragX, dragY, dismissCard } = motion;
  const draggedIndex = useSharedValue(-1);
  const furthestDistance = useSharedValue(0);
  const isPastThreshold = useSharedValue(false);

  function getAllowedAction(event, speed) {
    'worklet';
    return findAction(
      actions,
      getCommittedDirection(event.translationX, event.translationY, speed),
    );
  }

  // A key press or an undo can replace the top card in the middle of a drag.
  function isDraggingTopCard() {
    'worklet';
    return draggedIndex.get() === topIndex.get();
  }

  const pan = Gesture.Pan()
    .withTestId('card-pan')
    .enabled(isEnabled)
    .minDistance(DRAG_START_DISTANCE)
    .onStart(() => {
      draggedIndex.set(topIndex.get() < cardCount ? topIndex.get() : -1);
      furthestDistance.set(0);
      isPastThreshold.set(false);
    })
    .onUpdate((event) => {
      if (!isDraggingTopCard()) return;
      dragX.set(event.translationX);
      dragY.set(event.translationY);
      const distance = Math.hypot(event.translationX, event.translationY);
      furthestDistance.set(Math.max(furthestDistance.get(), distance));
      const wouldCommit = Boolean(getAllowedAction(event, 0));
      if (wouldCommit && !isPastThreshold.get()) scheduleOnRN(playThresholdFeedback);
      isPastThreshold.set(wouldCommit);
    })
    .onEnd((event, wasReleased) => {
      if (!isDraggingTopCard()) return;
      const retreat = furthestDistance.get() - Math.hypot(event.translationX, event.translationY);
      const speed = retreat > RETREAT_DISTANCE ? 0 : Math.hypot(event.velocityX, event.velocityY);
      const action = wasReleased ? getAllowedAction(event, speed) : null;
      if (action) {
        dismissCard(draggedIndex.get(), action);
        scheduleOnRN(onSwipe, draggedIndex.get(), action);
      } else {
        dragX.set(withSpring(0, SPRING_BACK));
        dragY.set(withSpring(0, SPRING_BACK));
      }
    });

  const tap = Gesture.Tap()
    .withTestId('card-tap')
    .maxDistance(DRAG_START_DISTANCE)
    .onEnd((_event, wasReleased) => {
      if (wasReleased && topIndex.get() < cardCount) scheduleOnRN(onTap, topIndex.get());
    });

  return Gesture.Race(pan, tap);
}
