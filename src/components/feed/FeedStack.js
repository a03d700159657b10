import { StyleSheet, View } from 'react-native';
import { SWIPE_ACTIONS } from '../../../rules/swipes.js';
import { useOpenAd } from '../../hooks/feed/useAds';
import { useOpenFilm } from '../../hooks/films/useFilm';
import CardStack from '../stack/CardStack';
import DetailButton from '../stack/DetailButton';
import FilmCard from '../stack/FilmCard';
import LoadError from '../states/LoadError';
import Spinner from '../states/Spinner';
import AdButton from './AdButton';
import AdCard from './AdCard';
import SwipeHint from './SwipeHint';

function renderCard({ ad, film, note }) {
  return ad ? <AdCard ad={ad} /> : <FilmCard film={film} note={note} />;
}

/** The feed's cards, and its loading or error state when they have run out. */
export default function FeedStack({ ref, feed }) {
  const openAd = useOpenAd();
  const openFilm = useOpenFilm();
  const topCard = feed.cards[feed.topIndex];

  function openCard({ ad, film }) {
    if (ad) openAd(ad);
    else openFilm(film);
  }

  return (
    <View style={styles.container}>
      {feed.cards.length > 0 && (
        <CardStack
          key={feed.stackKey}
          ref={ref}
          cards={feed.cards}
          topIndex={feed.topIndex}
          actions={SWIPE_ACTIONS}
          renderCard={renderCard}
          onSwipe={feed.swipe}
          onPress={openCard}
        >
          {topCard?.ad && <AdButton ad={topCard.ad} onPress={() => openCard(topCard)} />}
          {topCard?.film && <DetailButton film={topCard.film} />}
          {feed.isFirstCard && <SwipeHint />}
        </CardStack>
      )}
      {!topCard && (
        <View style={styles.status}>
          {feed.error ? (
            <LoadError subject="films" error={feed.error} onRetry={feed.retry} />
          ) : (
            <Spinner subject="films" />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, zIndex: 1 },
  status: { position: 'absolute', inset: 0, zIndex: 1 },
});
