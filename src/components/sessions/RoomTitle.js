import { memo } from 'react';
import Text from '../ui/Text';

const MAX_FONT_SCALE = 1.25;

/** The room's question, over the position in the deck. */
function RoomTitle({ topIndex, filmCount }) {
  const hasVotesLeft = topIndex < filmCount;
  const textProps = { role: 'heading', numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <>
      <Text variant="title" adjustsFontSizeToFit {...textProps}>
        {hasVotesLeft ? 'Watch it tonight?' : 'All done'}
      </Text>
      {hasVotesLeft && (
        <Text variant="caption" color="muted" aria-level={2} {...textProps}>
          {`Film ${topIndex + 1} of ${filmCount}`}
        </Text>
      )}
    </>
  );
}

export default memo(RoomTitle);
