import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import Screen from '../../components/layout/Screen';
import QueryList from '../../components/states/QueryList';
import StatusMessage from '../../components/states/StatusMessage';
import TribeRow from '../../components/tribes/TribeRow';
import SearchField from '../../components/ui/SearchField';
import Tag from '../../components/ui/Tag';
import { useTribeSearch } from '../../hooks/tribes/useTribes';

export default function FindTribesScreen({ navigation }) {
  const [text, setText] = useState('');
  return (
    <Screen title="Find a Tribe">
      <SearchField label="Name or topic" value={text} onChangeText={setText} />
      <QueryList
        query={useTribeSearch(text.trim())}
        subject="Tribes"
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <TribeRow tribe={item} trailing={item.isMember ? <Tag label="Joined" /> : undefined} />
        )}
        empty={
          <StatusMessage
            icon={SearchX}
            title="No public Tribe found"
            message="Be the one who starts it."
            action={{ label: 'Create a Tribe', onPress: () => navigation.replace('NewTribe') }}
          />
        }
      />
    </Screen>
  );
}
