import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import FeedStack from '../../components/feed/FeedStack';
import LastSwipeChip from '../../components/feed/LastSwipeChip';
import QueueBanner from '../../components/feed/QueueBanner';
import PosterBackdrop from '../../components/films/PosterBackdrop';
import Logo from '../../components/layout/Logo';
import Screen from '../../components/layout/Screen';
import OpenSessionBanner from '../../components/sessions/OpenSessionBanner';
import SwipeControls from '../../components/stack/SwipeControls';
import IconButton from '../../components/ui/IconButton';
import VaultButton from '../../components/vault/VaultButton';
import ViewingQuestion from '../../components/viewings/ViewingQuestion';
import { useFeed } from '../../hooks/feed/useFeed';
import { sizes, spacing } from '../../theme/tokens';
import { FILM_LABELS } from '../../utils/feedCards';

function HeaderActions() {
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon={Search}
        label="Search films"
        onPress={() => navigation.navigate('Search')}
      />
      <VaultButton />
    </>
  );
}

function Banners() {
  return (
    <>
      <QueueBanner />
      <OpenSessionBanner />
      <ViewingQuestion style={styles.question} />
    </>
  );
}

// React skips constant elements, which shortens the render after each swipe.
const HEADER_TITLE = <Logo />;
const HEADER_ACTIONS = <HeaderActions />;
const BANNERS = <Banners />;

export default function FeedScreen() {
  const feed = useFeed();
  const stackRef = useRef(null);
  const topCard = feed.cards[feed.topIndex];
  const swipeTopCard = useCallback((action) => stackRef.current?.swipe(action), []);

  return (
    <Screen
      title={HEADER_TITLE}
      actions={HEADER_ACTIONS}
      backdrop={<PosterBackdrop film={topCard?.film} isVivid />}
      banner={BANNERS}
    >
      <View style={styles.content}>
        <FeedStack ref={stackRef} feed={feed} />
        <View style={styles.lastSwipe}>
          {feed.lastSwipe && (
            <LastSwipeChip film={feed.lastSwipe.film} action={feed.lastSwipe.action} />
          )}
        </View>
        <SwipeControls
          labels={topCard?.film ? topCard.labels : FILM_LABELS}
          canSwipe={Boolean(topCard)}
          canUndo={Boolean(feed.lastSwipe)}
          onSwipe={swipeTopCard}
          onUndo={feed.undo}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  question: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  lastSwipe: { alignItems: 'center', height: sizes.touchTarget },
});
