import { useColors } from '../../context/AppearanceContext';
import { useFilmCounts } from '../../hooks/films/useFilmLists';
import { createStyleHook } from '../../theme/createStyleHook';
import { FILM_LIST_STYLES } from '../../theme/filmLists';
import { radii, spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** The user's four lists, each as a count that selects it. */
export default function FilmListPicker({ value, onChange }) {
  const styles = useStyles();
  const colors = useColors();
  const counts = useFilmCounts();

  return (
    <Row role="radiogroup" aria-label="Your films" gap="xs">
      {Object.entries(FILM_LIST_STYLES).map(([listName, { label, color }]) => {
        const isSelected = listName === value;
        return (
          <Touchable
            key={listName}
            role="radio"
            aria-checked={isSelected}
            aria-label={counts ? `${label}, ${formatCount(counts[listName], 'film')}` : label}
            onPress={() => onChange(listName)}
            style={[styles.option, isSelected && { borderColor: colors[color] }]}
          >
            <Text variant="heading" color={isSelected ? color : 'text'} maxFontSizeMultiplier={1.3}>
              {counts?.[listName].toLocaleString() ?? '–'}
            </Text>
            <Text
              variant="caption"
              color={isSelected ? 'text' : 'muted'}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  option: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '20%',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
}));
