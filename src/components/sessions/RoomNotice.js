import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { MAX_PARTICIPANTS } from '../../../rules/sessions.js';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes, spacing } from '../../theme/tokens';
import { playSuccessFeedback } from '../../utils/feedback';
import { findFilm } from '../../utils/sessionState';
import { describeDeck } from '../../utils/sessionText';
import Poster from '../films/Poster';
import Button from '../ui/Button';
import Text from '../ui/Text';

function getHint({ kind, participants, code }, hasVotesLeft) {
  const hasFreeSeat = kind === 'friends' && participants.length < MAX_PARTICIPANTS;
  if (hasFreeSeat) return `Late friends can join with ${code}`;
  return hasVotesLeft ? 'Swipe down if it’s not for tonight' : 'You can still undo your last vote';
}

function SharedLoveNotice({ film, subject, onEnd, isEnabled }) {
  const styles = useStyles();
  useAnnouncement(`${subject} ${film.title}`);
  useEffect(() => playSuccessFeedback(), []);
  return (
    <Animated.View entering={FadeIn} style={styles.notice}>
      <Poster film={film} width={24} style={styles.poster} />
      <Text variant="small" numberOfLines={2} style={styles.message}>
        {subject} <Text variant="smallStrong">{film.title}</Text>
      </Text>
      {onEnd && (
        <Button
          label="End here"
          variant="text"
          disabled={!isEnabled}
          onPress={() => onEnd(film.id)}
          style={styles.endButton}
        />
      )}
    </Animated.View>
  );
}

/**
 * The line under the cards: the latest film that everyone loves, or else a note on the deck. Its
 * space is reserved, so a notice neither covers nor resizes a card that is being dragged.
 * Only the host has `onEnd(filmId)`.
 */
export default function RoomNotice({ session, hasVotesLeft, ...noticeProps }) {
  const styles = useStyles();
  const film = findFilm(session, session.everyoneLoves.at(-1));
  const subject = session.participants.length === 2 ? 'You both love' : 'Everyone loves';
  return (
    <View role="status" style={styles.slot}>
      {film ? (
        <SharedLoveNotice key={film.id} film={film} subject={subject} {...noticeProps} />
      ) : (
        <Text variant="small" color="muted" align="center">
          {describeDeck(session) || getHint(session, hasVotesLeft)}
        </Text>
      )}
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
