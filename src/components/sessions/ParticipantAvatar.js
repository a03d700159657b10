import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/AppearanceContext';
import { radii, spacing } from '../../theme/tokens';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';

const STATUS_MARKS = {
  done: { icon: Check, color: 'love' },
  away: { icon: Pause, color: 'muted', isFilled: true },
  dropped: { icon: X, color: 'hate' },
};

/** A small avatar that is marked when its participant is done, away or dropped. Decorative. */
export default function ParticipantAvatar({ participant }) {
  const colors = useColors();
  const mark = STATUS_MARKS[participant.status];
  return (
    <View>
      <Avatar user={participant} size={26} />
      {mark && (
        <View style={[styles.mark, { backgroundColor: colors[mark.color] }]}>
          <Icon {...mark} color="background" size={10} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
  },
});
