import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import { copyText } from '../../utils/copyText';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const TILE_SIZE = { width: 46, height: 56 };

/** A session or couple code, one tile a character. A tap copies it. */
export default function CodeTiles({ code }) {
  const styles = useStyles();
  const characters = [...code];
  return (
    <Touchable
      aria-label={`Copy code ${characters.join(' ')}`}
      onPress={() => copyText(code)}
      style={styles.row}
    >
      {characters.map((character, index) => (
        <View key={index} style={styles.tile}>
          <Text variant="display" color="accent" allowFontScaling={false}>
            {character}
          </Text>
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs + spacing.xxs },
  tile: {
    ...TILE_SIZE,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
}));
