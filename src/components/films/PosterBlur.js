import { StyleSheet } from 'react-native';
import ServerImage from '../ui/ServerImage';

const BLUR_RADIUS = 80;

/** Fills its parent with the blurred picture at `url`, and cross-fades when that changes. */
export default function PosterBlur({ url, fadeDurationMs }) {
  return (
    <ServerImage
      url={url}
      blurRadius={BLUR_RADIUS}
      transition={fadeDurationMs}
      style={StyleSheet.absoluteFill}
    />
  );
}
