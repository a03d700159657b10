import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import Section from '../ui/Section';
import FilmTile from './FilmTile';

const TILE_WIDTH = 104;

/** A titled row of films, which scrolls past its parent's padding. `renderAction` goes under each. */
export default function FilmShelf({ title, films, getCaption, renderAction, onEndReached }) {
  const width = TILE_WIDTH * Math.max(useWindowDimensions().fontScale, 1);
  const renderItem = ({ item: film }) => (
    <View style={[styles.item, { width }]}>
      <FilmTile film={film} caption={getCaption?.(film)} />
      {renderAction?.(film)}
    </View>
  );
  return (
    <Section title={title}>
      <FlatList
        horizontal
        data={films}
        renderItem={renderItem}
        onEndReached={onEndReached}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  item: { justifyContent: 'space-between', gap: spacing.sm },
});
