import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import ServerImage from '../ui/ServerImage';
import Text from '../ui/Text';

const MIN_ASPECT_RATIO = 1 / 2;
const MAX_ASPECT_RATIO = 3;

/**
 * A whole photo, never cropped. Unless it `isFullScreen`, its frame is square until the photo has
 * loaded, and then takes the photo's shape.
 */
export default function MessagePhoto({ url, label, isFullScreen }) {
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);

  function handleLoad({ source: { width, height } }) {
    setHasFailed(false);
    setAspectRatio(Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO));
  }

  return (
    <View style={isFullScreen ? styles.fullScreen : [styles.preview, { aspectRatio }]}>
      <ServerImage
        url={url}
        label={label}
        contentFit="contain"
        onLoad={handleLoad}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      {hasFailed && (
        <View style={styles.failure}>
          <Icon icon={ImageOff} color="muted" />
          <Text variant="small" color="muted" align="center">
            {"Couldn't load this photo. Trying again…"}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  fullScreen: { flex: 1 },
  preview: { width: '100%', backgroundColor: colors.raised },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.raised,
  },
}));
