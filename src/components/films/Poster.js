import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { palettes, radii } from '../../theme/tokens';
import ServerImage from '../ui/ServerImage';
import PosterPlaceholder from './PosterPlaceholder';

export const POSTER_ASPECT_RATIO = 2 / 3;

/** A film's poster, `width` wide or sized by `style`, with a placeholder until it is displayed. */
function Poster({ film, width, style, ...imageProps }) {
  // Naming the attempt retries a failed poster when the connection returns.
  const attempt = `${film.posterUrl} ${useIsOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState(null);
  const [displayedUrl, setDisplayedUrl] = useState(null);
  const hasFailed = failedAttempt === attempt;

  return (
    <View style={[styles.poster, width && { width, aspectRatio: POSTER_ASPECT_RATIO }, style]}>
      {(hasFailed || displayedUrl !== film.posterUrl) && <PosterPlaceholder film={film} />}
      {!hasFailed && (
        <ServerImage
          url={film.posterUrl}
          contentPosition="top"
          onDisplay={() => setDisplayedUrl(film.posterUrl)}
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
    </View>
  );
}

export default memo(Poster);

const styles = StyleSheet.create({
  poster: { overflow: 'hidden', borderRadius: radii.sm, backgroundColor: palettes.dark.raised },
});
