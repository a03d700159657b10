import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { isLoveOrHate } from '../../../rules/swipes.js';
import { useColors } from '../../context/AppearanceContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useKeyBindings } from '../../hooks/useKeyBindings';
import { ACTION_STYLES } from '../../theme/swipeActions';
import { sizes } from '../../theme/tokens';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';

const BUTTON_ORDER = ['hate', 'skip', 'love', 'save'];

/**
 * The buttons and keys of a CardStack: Undo, and one for each action in `labels`.
 * `children` replace the action buttons.
 */
export default function SwipeControls({ labels, canSwipe, canUndo, onSwipe, onUndo, children }) {
  const colors = useColors();
  const isCompact = useIsCompact();
  const verdictSize = isCompact ? 54 : 64;

  useKeyBindings({
    ArrowRight: () => onSwipe('love'),
    ArrowLeft: () => onSwipe('hate'),
    ArrowUp: () => onSwipe('save'),
    ArrowDown: () => onSwipe('skip'),
    Backspace: () => canUndo && onUndo(),
  });

  function renderButton(action) {
    // The spacer keeps Love and Hate centred.
    if (!labels[action]) return <View key={action} style={{ width: sizes.touchTarget }} />;
    const { icon, color } = ACTION_STYLES[action];
    const isVerdict = isLoveOrHate(action);
    return (
      <IconButton
        key={action}
        icon={icon}
        color={color}
        label={labels[action]}
        size={isVerdict ? verdictSize : sizes.touchTarget}
        style={isVerdict && { borderColor: colors[color], borderWidth: 1.5 }}
        disabled={!canSwipe}
        onPress={() => onSwipe(action)}
      />
    );
  }

  return (
    <Row gap={isCompact ? 'sm' : 'md'} justify="center" style={{ height: verdictSize }}>
      <IconButton icon={Undo2} label="Undo" disabled={!canUndo} onPress={() => onUndo()} />
      {children || BUTTON_ORDER.map(renderButton)}
    </Row>
  );
}
