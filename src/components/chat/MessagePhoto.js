import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ServerImage from '../ui/ServerImage';

const MIN_ASPECT_RATIO = 1 / 2;
const MAX_ASPECT_RATIO = 3;

/** It is square until the photo has loaded and its shape is known. */
export default function MessagePhoto({ url }) {
  const [aspectRatio, setAspectRatio] = useState(1);

  function handleLoad({ source: { width, height } }) {
    setAspectRatio(Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO));
  }

  return <ServerImage url={url} onLoad={handleLoad} style={[styles.photo, { aspectRatio }]} />;
}

const styles = StyleSheet.create({ photo: { width: '100%' } });
