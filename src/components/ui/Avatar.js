import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { avatarColors, radii } from '../../theme/tokens';
import ServerImage from './ServerImage';
import Text from './Text';

const INITIAL_TO_AVATAR_RATIO = 0.46;

function getInitial({ handle, name }) {
  const [initial] = splitGraphemes(handle ?? name ?? '');
  return initial?.toUpperCase() ?? '?';
}

/** A user's photo, or their initial on a colour that is always the same for them. Decorative. */
export default function Avatar({ user, size = 44, style }) {
  const backgroundColor = avatarColors[Number(user.id) % avatarColors.length];
  const initialStyle = { fontSize: size * INITIAL_TO_AVATAR_RATIO, lineHeight: size };
  const [loadedUrl, setLoadedUrl] = useState('');
  // The initial would show through a transparent photo.
  const showsInitial = loadedUrl !== user.photoUrl;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }, style]}
    >
      {showsInitial && (
        <Text variant="heading" color="onPrimary" allowFontScaling={false} style={initialStyle}>
          {getInitial(user)}
        </Text>
      )}
      {Boolean(user.photoUrl) && (
        <ServerImage
          url={user.photoUrl}
          onLoad={() => setLoadedUrl(user.photoUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
