import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import FilmRow from '../../components/films/FilmRow';
import Screen from '../../components/layout/Screen';
import ProfileHeader from '../../components/profile/ProfileHeader';
import QueryList from '../../components/states/QueryList';
import StatusMessage from '../../components/states/StatusMessage';
import PinnedTake from '../../components/takes/PinnedTake';
import IconButton from '../../components/ui/IconButton';
import Section from '../../components/ui/Section';
import { useAccount } from '../../context/AccountContext';
import { useSwipeRecorder } from '../../hooks/films/useSwipeRecorder';
import { useRemoveFromWatchlist, useWatchlist } from '../../hooks/films/useWatchlist';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { showToast } from '../../services/toasts';
import { spacing } from '../../theme/tokens';

function WatchlistRow({ film }) {
  const { recordSwipe } = useSwipeRecorder();
  const removal = useRemoveFromWatchlist({
    onRemoved: () =>
      showToast(`Removed ${film.title}`, {
        label: 'Undo',
        onPress: () => recordSwipe(film, 'save'),
      }),
  });
  return (
    <FilmRow
      film={film}
      action={
        <IconButton
          icon={X}
          label={`Remove ${film.title}`}
          isPlain
          disabled={removal.isPending}
          onPress={() => removal.mutate(film.id)}
        />
      }
    />
  );
}

export default function MyProfileScreen({ navigation }) {
  const { user } = useAccount();
  const watchlist = useWatchlist();
  useRefetchOnFocus(watchlist);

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
        query={watchlist}
        subject="your watchlist"
        header={
          <View style={styles.header}>
            <ProfileHeader user={user} />
            <PinnedTake user={user} />
            <Section title="Watchlist" />
          </View>
        }
        renderItem={({ item }) => <WatchlistRow film={item} />}
        empty={
          <StatusMessage
            icon={Bookmark}
            title="Swipe up to save films"
            message="They wait here for your next film night."
            action={{ label: 'Start swiping', onPress: () => navigation.navigate('Feed') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xl } });
