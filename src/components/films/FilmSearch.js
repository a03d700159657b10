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
      <SearchField label="Film title" value={text} onChangeText={setText} autoFocus />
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
