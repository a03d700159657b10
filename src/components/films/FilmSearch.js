import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useFilmSearch } from '../../hooks/films/useFilm';
import QueryList from '../states/QueryList';
import StatusMessage from '../states/StatusMessage';
import SearchField from '../ui/SearchField';
import FilmRow from './FilmRow';

/** A search field above its results. It fills its parent. */
export default function FilmSearch({ onSelect }) {
  const [text, setText] = useState('');
  const title = text.trim();
  const query = useFilmSearch(title);

  return (
    <>
      <SearchField
        label="Film title"
        placeholder="Film title, director or actor"
        value={text}
        onChangeText={setText}
        autoFocus
      />
      {title === '' ? (
        <StatusMessage
          icon={Search}
          title="Find a film"
          message="Type a title, a director or an actor."
        />
      ) : (
        <QueryList
          query={query}
          subject="films"
          keyboardDismissMode="on-drag"
          renderItem={({ item }) => <FilmRow film={item} onPress={() => onSelect(item)} />}
          empty={
            <StatusMessage
              icon={SearchX}
              title="That film isn’t in the catalogue"
              message="It may go by another title. Try its director or one of its stars."
            />
          }
        />
      )}
    </>
  );
}
