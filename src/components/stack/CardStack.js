import { useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';
import { acceptTap } from '../../services/tapGuard';
import { CARD_EXIT_DURATION_MS } from '../../theme/tokens';
import { playSwipeFeedback } from '../../utils/feedback';
import CardCarousel from './CardCarousel';
import CardOverlay from './CardOverlay';
import { preventFling } from './preventFling';
import { useStackGesture } from './useStackGesture';
import { useStackLayout } from './useStackLayout';
import { useStackMotion } from './useStackMotion';

/**
 * The swipeable stack of the feed and the session room. It is controlled: `onSwipe(card, action)`
 * must advance `topIndex` in the same tick, or the card comes back. Lowering `topIndex` is an undo.
 *
 * @param {object} props
 * @param {{ description: string, labels: Record<string, string> }[]} props.cards
 *   May only grow; remount the stack to remove cards. `description` is what a screen reader says,
 *   and `labels` names the card's actions, for its stamps and screen reader actions.
 * @param {string[]} props.actions The actions that a drag may commit.
 * @param {(card: object) => import('react').ReactNode} props.renderCard Keep its identity stable.
 * @param {import('react').Ref<{ swipe: (action: string) => void }>} props.ref For buttons and keys.
 * @param {import('react').ReactNode} [props.children]
 *   Lie over the top card. A button among them must do what `onPress` does: a tap calls either.
 */
export default function CardStack({
  ref,
  cards,
  topIndex,
  actions,
  isEnabled = true,
  renderCard,
  onSwipe,
  onPress,
  children,
}) {
  const stackViewRef = useRef(null);
  const carouselRef = useRef(null);
  const motion = useStackMotion(topIndex);
  // The motion's top index as the JavaScript thread knows it, which is current between renders.
  const [reportedIndexStore] = useState(() => createStore(() => topIndex));
  const reportedIndex = useStore(reportedIndexStore);
  const visibleIndex = Math.min(topIndex, cards.length - 1);
  const { layout, handleLayout } = useStackLayout(stackViewRef, visibleIndex);
  const topCard = cards[topIndex];

  function reportSwipe(index, action) {
    reportedIndexStore.setState(index + 1);
    playSwipeFeedback();
    onSwipe(cards[index], action);
  }

  function swipe(action) {
    const index = reportedIndexStore.getState();
    if (!isEnabled || index >= cards.length || !actions.includes(action)) return;
    motion.dismissCard(index, action);
    reportSwipe(index, action);
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'activate') onPress(topCard);
    else swipe(actionName);
  }

  const gesture = useStackGesture({
    motion,
    cardCount: cards.length,
    actions,
    isEnabled,
    onSwipe: reportSwipe,
    onTap: (index, tap) => acceptTap(tap) && onPress(cards[index]),
  });

  useImperativeHandle(ref, () => ({ swipe }));

  useLayoutEffect(() => {
    if (topIndex === reportedIndex) return;
    reportedIndexStore.setState(topIndex);
    motion.moveTo(topIndex);
  }, [topIndex, reportedIndex, reportedIndexStore, motion]);

  // Scrolling mounts another card. That waits for the exit animation, unless the card is needed.
  useEffect(() => {
    if (!layout) return undefined;
    const scrollCarousel = () =>
      carouselRef.current?.scrollTo({ index: visibleIndex, animated: false });
    if (Math.abs(visibleIndex - carouselRef.current.getCurrentIndex()) !== 1) {
      scrollCarousel();
      return undefined;
    }
    const timer = setTimeout(scrollCarousel, CARD_EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [visibleIndex, cards.length, layout]);

  return (
    <GestureDetector gesture={gesture}>
      <View ref={preventFling} collapsable={false} style={styles.container} onLayout={handleLayout}>
        <View
          ref={stackViewRef}
          testID="card-stack"
          style={styles.fill}
          {...(topCard && {
            accessible: true,
            role: 'group',
            'aria-label': topCard.description,
            accessibilityActions: listAccessibilityActions(topCard),
            onAccessibilityAction: handleAccessibilityAction,
          })}
        >
          {layout && (
            <CardCarousel
              ref={carouselRef}
              cards={cards}
              motion={motion}
              renderCard={renderCard}
              {...layout}
            />
          )}
        </View>
        <CardOverlay motion={motion}>{children}</CardOverlay>
      </View>
    </GestureDetector>
  );
}

function listAccessibilityActions(card) {
  const swipeActions = Object.entries(card.labels).map(([name, label]) => ({ name, label }));
  return [{ name: 'activate', label: 'Open' }, ...swipeActions];
}

const styles = StyleSheet.create({
  container: { flex: 1, zIndex: 1 },
  fill: { flex: 1 },
});
