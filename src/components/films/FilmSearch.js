import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFilmSearch } from '../../hooks/films/useFilm';
import { spacing } from '../../theme/tokens';
import QueryList from '../states/QueryList';
import StatusMessage from '../states/StatusMessage';
import TextField from '../ui/TextField';
import FilmRow from './FilmRow';

/** A search field above its results. It fills its parent. */
export default function FilmSearch({ onSelect }) {
  const [text, setText] = useState('');
  const title = text.trim();
  const query = useFilmSearch(title);

  return (
    <>
      <View style={styles.field}>
        <TextField
          label="Film title"
          isLabelHidden
          placeholder="Film title"
          value={text}
          onChangeText={setText}
          maxLength={100}
          autoCorrect={false}
          autoFocus
          clearButtonMode="while-editing"
          enterKeyHint="search"
        />
      </View>
      {title === '' ? (
        <StatusMessage icon={Search} title="Find a film" message="Type any part of its title." />
      ) : (
        <QueryList
          query={query}
          subject="films"
          keyboardDismissMode="on-drag"
          renderItem={({ item }) => <FilmRow film={item} onPress={() => onSelect(item)} />}
          empty={
            <StatusMessage icon={SearchX} title="No film by that name" message="Try fewer words." />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
