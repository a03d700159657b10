import { useColors } from '../../context/AppearanceContext';
import { useSwipeRecorder } from '../../hooks/films/useSwipeRecorder';
import { useRemoveFromWatchlist } from '../../hooks/films/useWatchlist';
import { createStyleHook } from '../../theme/createStyleHook';
import { ACTION_STYLES } from '../../theme/swipeActions';
import { radii, sizes, spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

function ActionToggle({ action, isActive, onPress }) {
  const styles = useStyles();
  const colors = useColors();
  const { label, icon, color } = ACTION_STYLES[action];
  return (
    <Touchable
      role="checkbox"
      aria-checked={isActive}
      onPress={onPress}
      style={[styles.toggle, isActive && { backgroundColor: colors[color] }]}
    >
      <Icon icon={icon} color={isActive ? 'background' : color} isFilled={isActive} />
      <Text variant="button" color={isActive ? 'background' : 'text'} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Changes the user's verdict on a film, and whether it is on their watchlist. */
export default function FilmActions({ film }) {
  const { recordSwipe } = useSwipeRecorder();
  const removal = useRemoveFromWatchlist();

  function toggleSaved() {
    if (film.isSaved) removal.mutate(film.id);
    else recordSwipe(film, 'save');
  }

  return (
    <Row>
      {['love', 'hate'].map((verdict) => (
        <ActionToggle
          key={verdict}
          action={verdict}
          isActive={film.myVerdict === verdict}
          onPress={() => recordSwipe(film, verdict)}
        />
      ))}
      <ActionToggle action="save" isActive={Boolean(film.isSaved)} onPress={toggleSaved} />
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
}));
