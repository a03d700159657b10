import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { MAX_PARTICIPANTS } from '../../../rules/sessions.js';
import { useColors } from '../../context/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes, spacing } from '../../theme/tokens';
import { playSuccessFeedback } from '../../utils/feedback';
import { findFilm } from '../../utils/sessionState';
import Poster from '../films/Poster';
import Button from '../ui/Button';
import Text from '../ui/Text';

const MIN_LEADER_LOVES = 2;
const MAX_FONT_SCALE = 1.3;

function getHint({ kind, participants, code }, hasVotesLeft) {
  if (!hasVotesLeft) return 'You can still undo your last vote';
  const canAdmitMore = kind === 'friends' && participants.length < MAX_PARTICIPANTS;
  return canAdmitMore
    ? `Late friends can join with ${code}`
    : 'Love it if you’d watch it, seen or not';
}

function FilmNotice({ film, color, onEnd, isEnabled, children }) {
  const styles = useStyles();
  const borderColor = useColors()[color];
  return (
    <Animated.View entering={FadeIn} style={[styles.notice, { borderColor }]}>
      <Poster film={film} width={24} style={styles.poster} />
      <Text
        variant="small"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}
      >
        {children} <Text variant="smallStrong">{film.title}</Text>
      </Text>
      {onEnd && (
        <Button
          label="Watch this"
          variant="text"
          disabled={!isEnabled}
          onPress={() => onEnd(film.id)}
          style={styles.endButton}
        />
      )}
    </Animated.View>
  );
}

function SharedLoveNotice({ subject, ...noticeProps }) {
  useAnnouncement(`${subject} ${noticeProps.film.title}`);
  useEffect(() => playSuccessFeedback(), []);
  return (
    <FilmNotice color="love" {...noticeProps}>
      {subject}
    </FilmNotice>
  );
}

function renderNotice(session, hasVotesLeft, noticeProps) {
  const { participants, everyoneLoves, leader } = session;
  if (everyoneLoves.length > 0) {
    const film = findFilm(session, everyoneLoves.at(-1));
    const subject = participants.length === 2 ? 'You both love' : 'Everyone loves';
    return <SharedLoveNotice key={film.id} film={film} subject={subject} {...noticeProps} />;
  }
  if (leader?.loves >= MIN_LEADER_LOVES) {
    const film = findFilm(session, leader.filmId);
    return (
      <FilmNotice key={film.id} film={film} color="border" {...noticeProps}>
        {`Leading, ${leader.loves} of ${participants.length}:`}
      </FilmNotice>
    );
  }
  return (
    <Text variant="small" color="muted" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {getHint(session, hasVotesLeft)}
    </Text>
  );
}

/**
 * The line under the cards: the latest film that everyone loves, or else the leading film or a
 * hint. Its space is reserved, so a notice neither covers nor resizes a card that is being dragged.
 * Only the host has `onEnd(filmId)`.
 */
export default function RoomNotice({ session, hasVotesLeft, ...noticeProps }) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.slot}>
      {renderNotice(session, hasVotesLeft, noticeProps)}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  slot: { justifyContent: 'center', minHeight: sizes.control },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.love,
    backgroundColor: colors.surface,
  },
  poster: { borderRadius: radii.sm / 2 },
  message: { flex: 1 },
  endButton: { paddingHorizontal: spacing.sm },
}));
