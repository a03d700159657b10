import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eraser from 'lucide-react-native/icons/eraser';
import { isLoveOrHate } from '../../../rules/swipes.js';
import { useFilm, useOpenFilm } from '../../hooks/films/useFilm';
import { createStyleHook } from '../../theme/createStyleHook';
import { ACTION_STYLES } from '../../theme/swipeActions';
import { radii, sizes, spacing } from '../../theme/tokens';
import { formatPercent } from '../../utils/format';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const PAST_TENSES = {
  love: 'loved',
  hate: 'hated',
  skip: 'skipped',
  clear: 'verdict cleared',
  save: 'saved',
  unsave: 'unsaved',
  seen: 'seen',
  unseen: 'not seen',
};
const REMOVAL_STYLE = { icon: Eraser, color: 'muted' };

function describeOutcome(action, { loves, hates } = {}) {
  if (!isLoveOrHate(action) || loves === undefined) return PAST_TENSES[action];
  if (loves + hates <= 1) return 'first verdict';
  return `${formatPercent((100 * (action === 'love' ? loves : hates)) / (loves + hates))} agree`;
}

/** Shows the change that Undo would reverse. "Keep" has no `action`. */
export default function LastSwipeChip({ film, action = film.myVerdict ?? 'skip' }) {
  const styles = useStyles();
  const openFilm = useOpenFilm();
  const outcome = describeOutcome(action, useFilm(film.id, { waitsForQueue: true }).data);
  const { icon, color } = ACTION_STYLES[action] ?? REMOVAL_STYLE;

  return (
    <Touchable
      aria-label={`Last swiped: ${film.title}, ${outcome}`}
      onPress={() => openFilm(film)}
      style={styles.touchArea}
    >
      <Row gap="xs" style={styles.chip}>
        <Icon icon={icon} color={color} size={sizes.smallIcon} />
        <Text variant="smallStrong" numberOfLines={1} style={styles.title}>
          {film.title}
        </Text>
        <Text variant="small" color="muted">
          · {outcome}
        </Text>
        <Icon icon={ChevronRight} color="muted" size={sizes.smallIcon} />
      </Row>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  touchArea: { justifyContent: 'center', maxWidth: '100%', minHeight: sizes.touchTarget },
  chip: {
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  title: { flexShrink: 1 },
}));
