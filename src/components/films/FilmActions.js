import { useColors } from '../../context/AppearanceContext';
import { useSwipeRecorder } from '../../context/SwipeQueueContext';
import { createStyleHook } from '../../theme/createStyleHook';
import { ACTION_STYLES } from '../../theme/swipeActions';
import { radii, spacing } from '../../theme/tokens';
import MembersOnly from '../guests/MembersOnly';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

function ActionButton({ action, isActive, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const { label, icon, color } = ACTION_STYLES[action];
  return (
    <Touchable {...props} style={[styles.toggle, isActive && { backgroundColor: colors[color] }]}>
      <Icon icon={icon} color={isActive ? 'background' : color} />
      <Text variant="button" color={isActive ? 'background' : 'text'} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * Sets or clears the user's verdict on a film, its save, and whether they have seen it. With
 * `onVote(action)`, every button but Save casts a session vote instead.
 */
export default function FilmActions({ film, onVote }) {
  const { recordChange } = useSwipeRecorder();
  const toggles = [
    { action: 'love', reverseAction: 'clear', isActive: film.myVerdict === 'love' },
    { action: 'hate', reverseAction: 'clear', isActive: film.myVerdict === 'hate' },
    { action: 'save', reverseAction: 'unsave', isActive: Boolean(film.isSaved) },
    { action: 'seen', reverseAction: 'unseen', isActive: Boolean(film.isSeen) },
  ];

  return (
    <Row>
      {toggles.map(({ action, reverseAction, isActive }) =>
        onVote && action !== 'save' ? (
          <ActionButton key={action} action={action} onPress={() => onVote(action)} />
        ) : (
          <MembersOnly key={action}>
            <ActionButton
              action={action}
              role="checkbox"
              aria-checked={isActive}
              isActive={isActive}
              onPress={() => recordChange(film, isActive ? reverseAction : action)}
            />
          </MembersOnly>
        ),
      )}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  toggle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.raised,
  },
}));
