import ArrowBigDown from 'lucide-react-native/icons/arrow-big-down';
import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import { useTakeVote } from '../../hooks/takes/useTakeVote';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes, spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

function VoteButton({ label, icon, count, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${label}, ${count}`}
      onPress={onPress}
      style={styles.button}
    >
      <Icon icon={icon} color={color} isFilled={isSelected} />
      <Text variant="smallStrong" color={color}>
        {count.toLocaleString()}
      </Text>
    </Touchable>
  );
}

/** Votes are arrows, because thumbs mean a verdict on the film. */
export default function TakeVotes({ take }) {
  const { myVote, upvotes, downvotes, toggleVote } = useTakeVote(take);
  return (
    <Row>
      <VoteButton
        label="Upvote"
        icon={ArrowBigUp}
        count={upvotes}
        isSelected={myVote === 1}
        onPress={() => toggleVote(1)}
      />
      <VoteButton
        label="Downvote"
        icon={ArrowBigDown}
        count={downvotes}
        isSelected={myVote === -1}
        onPress={() => toggleVote(-1)}
      />
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
}));
