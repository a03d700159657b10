import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/layout/Screen';
import QueryList from '../../components/states/QueryList';
import StatusMessage from '../../components/states/StatusMessage';
import TribeRow from '../../components/tribes/TribeRow';
import Tag from '../../components/ui/Tag';
import TextField from '../../components/ui/TextField';
import { useTribeSearch } from '../../hooks/tribes/useTribes';
import { spacing } from '../../theme/tokens';

export default function FindTribesScreen({ navigation }) {
  const [text, setText] = useState('');
  return (
    <Screen title="Find a Tribe">
      <View style={styles.field}>
        <TextField
          label="Name or topic"
          isLabelHidden
          placeholder="Name or topic"
          value={text}
          onChangeText={setText}
          maxLength={100}
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
        />
      </View>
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

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
