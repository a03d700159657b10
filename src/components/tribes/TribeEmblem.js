import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { avatarColors, radii } from '../../theme/tokens';
import Icon from '../ui/Icon';

/** A tile in a colour that is always the same for one Tribe. Decorative. */
export default function TribeEmblem({ tribe, size = 44 }) {
  const backgroundColor = avatarColors[Number(tribe.id) % avatarColors.length];
  return (
    <View style={[styles.emblem, { width: size, height: size, backgroundColor }]}>
      <Icon icon={Users} color="onPrimary" size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
});
