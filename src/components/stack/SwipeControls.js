import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { isLoveOrHate } from '../../../rules/swipes.js';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useKeyBindings } from '../../hooks/useKeyBindings';
import { guardFullScreen } from '../../services/tapGuard';
import { ACTION_STYLES } from '../../theme/swipeActions';
import { sizes } from '../../theme/tokens';
import Row from '../ui/Row';
import { findAction } from './directions';
import SwipeButton from './SwipeButton';

const BUTTON_DIRECTIONS = ['left', 'down', 'right', 'up'];

const ActionButton = memo(function ActionButton({ action, onSwipe, ...props }) {
  return (
    <SwipeButton
      {...ACTION_STYLES[action]}
      isLarge={isLoveOrHate(action)}
      onPress={() => onSwipe(action)}
      {...props}
    />
  );
});

/**
 * The buttons and keys of a CardStack: Undo, and one for each action in `labels`. A button's
 * position depends only on its direction. `hasCaptions` shows each label under its button.
 */
function SwipeControls({ labels, hasCaptions, canSwipe, canUndo, onSwipe, onUndo }) {
  const isCompact = useIsCompact();
  const getAction = (direction) => findAction(Object.keys(labels), direction);

  // Whatever replaces these controls must not take the taps that were meant for them.
  useLayoutEffect(() => guardFullScreen, []);

  useKeyBindings({
    ArrowRight: () => onSwipe(getAction('right')),
    ArrowLeft: () => onSwipe(getAction('left')),
    ArrowUp: () => onSwipe(getAction('up')),
    ArrowDown: () => onSwipe(getAction('down')),
    Backspace: () => canUndo && onUndo(),
  });

  function renderButton(direction) {
    const action = getAction(direction);
    if (!action) return <View key={direction} style={{ width: sizes.touchTarget }} />;
    return (
      <ActionButton
        key={direction}
        action={action}
        label={labels[action]}
        hasCaption={hasCaptions}
        disabled={!canSwipe}
        onSwipe={onSwipe}
      />
    );
  }

  return (
    <Row gap={isCompact ? 'sm' : 'md'} justify="center">
      <SwipeButton
        icon={Undo2}
        label="Undo"
        hasCaption={hasCaptions}
        disabled={!canUndo}
        onPress={() => onUndo()}
      />
      {BUTTON_DIRECTIONS.map(renderButton)}
    </Row>
  );
}

export default memo(SwipeControls);
