import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { palettes, radii } from '../../theme/tokens';
import Icon from '../ui/Icon';
import ServerImage from '../ui/ServerImage';

export const POSTER_ASPECT_RATIO = 2 / 3;

/** A film's poster, `width` wide or sized by `style`. A plain one stands in if it fails to load. */
export default function Poster({ film, width, style, ...imageProps }) {
  // Naming the attempt retries a failed poster when the connection returns.
  const attempt = `${film.posterUrl} ${useIsOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState(null);

  return (
    <View style={[styles.poster, width && { width, aspectRatio: POSTER_ASPECT_RATIO }, style]}>
      {failedAttempt === attempt ? (
        <Icon icon={Clapperboard} color={palettes.dark.muted} size={28} />
      ) : (
        <ServerImage
          url={film.posterUrl}
          contentPosition="top"
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: palettes.dark.raised,
  },
});
