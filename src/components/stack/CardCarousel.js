import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import AnimatedCard from './AnimatedCard';

// The carousel's current card and two on each side of it.
const RENDER_WINDOW_SIZE = 3;
const TOP_Z_INDEX = 1_000_000;

function getStackedStyle(_relativeProgress, index) {
  'worklet';
  return { zIndex: TOP_Z_INDEX - index };
}

/** Mounts and stacks the cards around the top one. `ref.scrollTo` moves it without a render. */
function CardCarousel({ ref, cards, initialIndex, size, motion, renderCard }) {
  return (
    <Carousel
      ref={ref}
      data={cards}
      defaultIndex={initialIndex}
      loop={false}
      scrollEnabled={false}
      renderWindowSize={RENDER_WINDOW_SIZE}
      itemAnimation={getStackedStyle}
      style={[styles.carousel, size]}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <CarouselItem card={item} index={index} motion={motion} renderCard={renderCard} />
      )}
    />
  );
}

// The carousel gives its item a new `onLayout` at each render, which would defeat the card's memo.
function CarouselItem({ onLayout, ...props }) {
  return <AnimatedCard {...props} />;
}

export default memo(CardCarousel);

const styles = StyleSheet.create({
  // The carousel's own pan would take the drag, because it applies `scrollEnabled` a render late.
  carousel: { position: 'absolute', overflow: 'visible', pointerEvents: 'none' },
  content: { overflow: 'visible' },
});
