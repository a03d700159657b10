import EyeOff from 'lucide-react-native/icons/eye-off';
import FaceNeutral from 'lucide-react-native/icons/face-neutral';
import X from 'lucide-react-native/icons/x';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyleHook } from '../../theme/createStyleHook';
import { ACTION_STYLES } from '../../theme/swipeActions';
import { radii, sizes, spacing } from '../../theme/tokens';
import Poster from '../films/Poster';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const POSTER_WIDTH = 26;
// The card shares its screen with the feed's stack, which cannot scroll.
const MAX_FONT_SCALE = 1.3;

const ANSWER_BUTTONS = [
  { ...ACTION_STYLES.love, answer: 'love', label: 'Loved it' },
  { ...ACTION_STYLES.hate, answer: 'hate', label: 'Hated it' },
  { answer: 'neutral', label: 'It was fine', icon: FaceNeutral, color: 'accent' },
  { answer: 'unwatched', label: 'Didn’t watch', icon: EyeOff, color: 'muted' },
];

/** `onAnswer` gets a key of VIEWING_ANSWERS. */
export default function QuestionCard({ film, onAnswer, style }) {
  const styles = useStyles();
  const question = `How was ${film.title}?`;
  useAnnouncement(question);

  return (
    <Panel role="group" aria-label="How was it?" style={[styles.card, style]}>
      <Row style={styles.heading}>
        <Poster film={film} width={POSTER_WIDTH} style={styles.poster} />
        <Text
          variant="button"
          role="heading"
          aria-level={2}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.question}
        >
          {question}
        </Text>
        <IconButton
          icon={X}
          label="Don’t ask about this film"
          isPlain
          onPress={() => onAnswer('dismissed')}
        />
      </Row>
      <Row gap="xs" style={styles.answers}>
        {ANSWER_BUTTONS.map(({ answer, label, icon, color }) => (
          <Touchable
            key={answer}
            aria-label={label}
            onPress={() => onAnswer(answer)}
            style={styles.answer}
          >
            <Icon icon={icon} color={color} size={sizes.smallIcon} />
            <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Panel>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: spacing.xs, padding: spacing.xs, borderColor: colors.primary },
  heading: { paddingLeft: spacing.xs },
  poster: { borderRadius: spacing.xs },
  question: { flex: 1 },
  answers: { alignItems: 'stretch' },
  answer: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.md - spacing.xs,
    backgroundColor: colors.raised,
  },
}));
