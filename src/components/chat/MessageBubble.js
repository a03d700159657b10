import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes, spacing } from '../../theme/tokens';
import { summarizeMessage } from '../../utils/chatText';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import MessagePhoto from './MessagePhoto';

/** A tap opens a photo. Any other press on someone else's message selects it. */
export default function MessageBubble({ message, isOwn, isSelected, onToggle }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const label = summarizeMessage(message, useAccount().user.id);
  const style = [styles.bubble, isOwn && styles.own, message.photoUrl && styles.withPhoto];
  const content = (
    <>
      {message.photoUrl && <MessagePhoto url={message.photoUrl} />}
      {message.text && (
        <Text color={isOwn ? 'onPrimary' : 'text'} style={styles.text}>
          {message.text}
        </Text>
      )}
    </>
  );

  function openPhoto() {
    const fileName = message.photoUrl.split('/').at(-1);
    navigation.navigate('Photo', isOwn ? { fileName } : { fileName, messageId: message.id });
  }

  if (message.photoUrl) {
    return (
      <Touchable
        aria-label={label}
        accessibilityHint="Opens the photo"
        onPress={openPhoto}
        onLongPress={isOwn ? undefined : onToggle}
        style={style}
      >
        {content}
      </Touchable>
    );
  }
  if (isOwn) {
    return (
      <View accessible role="group" aria-label={label} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isSelected}
      accessibilityHint="Shows the Report button"
      onPress={onToggle}
      onLongPress={onToggle}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  bubble: {
    minWidth: sizes.touchTarget,
    maxWidth: '82%',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.raised,
  },
  own: { backgroundColor: colors.primary },
  withPhoto: { width: '70%' },
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
