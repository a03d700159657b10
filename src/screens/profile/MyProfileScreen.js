import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/layout/Screen';
import FilmListPicker from '../../components/profile/FilmListPicker';
import FilmListRow from '../../components/profile/FilmListRow';
import ProfileHeader from '../../components/profile/ProfileHeader';
import SettingsLink from '../../components/profile/SettingsLink';
import QueryList from '../../components/states/QueryList';
import StatusMessage from '../../components/states/StatusMessage';
import PinnedTake from '../../components/takes/PinnedTake';
import IconButton from '../../components/ui/IconButton';
import { useAccount } from '../../context/AccountContext';
import { useFilmList } from '../../hooks/films/useFilmLists';
import { FILM_LIST_STYLES } from '../../theme/filmLists';
import { spacing } from '../../theme/tokens';

// In screen heights. FlatList's default of 21 keeps some 200 rows and their posters mounted.
const RENDER_WINDOW_SIZE = 7;

export default function MyProfileScreen({ navigation }) {
  const { user } = useAccount();
  const [listName, setListName] = useState('watchlist');
  const list = useFilmList(listName);
  const { icon, subject, emptyTitle, emptyMessage } = FILM_LIST_STYLES[listName];

  return (
    <Screen
      title="Profile"
      actions={
        <>
          <IconButton
            icon={Pencil}
            label="Edit profile"
            onPress={() => navigation.navigate('EditProfile')}
          />
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <QueryList
        query={list}
        windowSize={RENDER_WINDOW_SIZE}
        subject={subject}
        header={
          <View style={styles.header}>
            <ProfileHeader user={user} />
            <PinnedTake user={user} />
            <SettingsLink
              icon={FileUp}
              title="Bring your films"
              subtitle="From Letterboxd or IMDb"
              screen="HistoryImport"
            />
            <FilmListPicker value={listName} onChange={setListName} />
          </View>
        }
        renderItem={({ item }) => (
          <FilmListRow film={item} isRemovable={listName === 'watchlist'} />
        )}
        empty={
          <StatusMessage
            icon={icon}
            title={emptyTitle}
            message={emptyMessage}
            action={{ label: 'Start swiping', onPress: () => navigation.navigate('Feed') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg, marginBottom: spacing.xs } });
