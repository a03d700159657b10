import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes, spacing } from '../../theme/tokens';
import Panel from '../ui/Panel';
import Spinner from './Spinner';

const ROW_OPACITIES = [1, 0.7, 0.4];

/** The outline of a list that is loading. */
export default function RowPlaceholders({ subject }) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {ROW_OPACITIES.map((opacity) => (
        <Panel key={opacity} style={[styles.row, { opacity }]}>
          <View style={styles.disc} />
          <View style={styles.line} />
        </Panel>
      ))}
      <Spinner subject={subject} size="small" />
    </View>
  );
}

const useStyles = createStyleHook((colors) => {
  const shape = { borderRadius: radii.pill, backgroundColor: colors.raised };
  return {
    list: { gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
    disc: { ...shape, width: sizes.touchTarget, height: sizes.touchTarget },
    line: { ...shape, width: '50%', height: spacing.md },
  };
});
