import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { useOpenFilm } from '../../hooks/films/useFilm';
import { overlayColors, radii, sizes, spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

/** Lies over the top card, as a CardStack's child, so that a keyboard can open Film detail too. */
export default function DetailButton({ film, sessionId }) {
  const openFilm = useOpenFilm({ sessionId });
  return (
    <Touchable
      aria-label={`About ${film.title}`}
      onPress={() => openFilm(film)}
      style={styles.button}
    >
      <View style={styles.disc}>
        <Icon icon={Info} color={overlayColors.text} size={sizes.smallIcon} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: 0, right: 0, padding: spacing.md },
  disc: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: overlayColors.control },
});
