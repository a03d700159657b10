import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { useRealtimeStatus } from '../../context/RealtimeContext';
import { useMessageDraft } from '../../hooks/chat/useMessageDraft';
import { usePhotoUpload } from '../../hooks/photos/usePhotoUpload';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes, spacing } from '../../theme/tokens';
import DiscardGuard from '../dialogs/DiscardGuard';
import PhotoAccessNotice from '../photos/PhotoAccessNotice';
import Spinner from '../states/Spinner';
import IconButton from '../ui/IconButton';
import InlineError from '../ui/InlineError';
import Row from '../ui/Row';
import ServerImage from '../ui/ServerImage';
import TextField from '../ui/TextField';

const THUMBNAIL_SIZE = 72;
const MAX_INPUT_HEIGHT = 120;

export default function Composer({ threadId }) {
  const styles = useStyles();
  const isConnected = useRealtimeStatus() === 'open';
  const [isFocused, setIsFocused] = useState(false);
  const { draft, hasContent, editDraft, sendDraft, isSending, error } = useMessageDraft(threadId);
  const upload = usePhotoUpload({ onUploaded: (photoUrl) => editDraft({ photoUrl }) });

  function submitDraft() {
    upload.clearError();
    sendDraft();
  }

  return (
    <View style={styles.composer}>
      {upload.isUploading && (
        <View style={styles.thumbnail}>
          <Spinner subject="your photo" size="small" />
        </View>
      )}
      {draft.photoUrl && !upload.isUploading && (
        <Row>
          <ServerImage url={draft.photoUrl} label="Your photo" style={styles.thumbnail} />
          <IconButton icon={X} label="Remove photo" onPress={() => editDraft({ photoUrl: null })} />
        </Row>
      )}
      <InlineError message={upload.error ?? error} />
      <PhotoAccessNotice />
      <Row style={styles.controls}>
        <IconButton
          icon={ImagePlus}
          label="Add a photo"
          disabled={!isConnected || upload.isAccessRefused || upload.isUploading}
          onPress={upload.choosePhoto}
        />
        <View style={styles.field}>
          <TextField
            label="Message"
            isLabelHidden
            placeholder="Message"
            multiline
            // A phone closes the keyboard when the focused input becomes read-only.
            readOnly={!isConnected && !isFocused}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            value={draft.text}
            onChangeText={(text) => editDraft({ text })}
            style={styles.input}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          label="Send"
          color="onPrimary"
          isPlain
          disabled={!isConnected || !hasContent || isSending || upload.isUploading}
          onPress={submitDraft}
          style={styles.sendButton}
        />
      </Row>
      <DiscardGuard hasChanges={hasContent} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  composer: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
  controls: { alignItems: 'flex-end' },
  field: { flex: 1 },
  // A phone's multiline input grows with its text; fieldSizing makes a browser's do the same.
  input: { minHeight: sizes.touchTarget, maxHeight: MAX_INPUT_HEIGHT, fieldSizing: 'content' },
  sendButton: { backgroundColor: colors.primary },
}));
