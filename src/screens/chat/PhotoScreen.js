import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import MessagePhoto from '../../components/chat/MessagePhoto';
import Screen from '../../components/layout/Screen';
import ReportDialog from '../../components/moderation/ReportDialog';
import IconButton from '../../components/ui/IconButton';

/** Takes the params `fileName` and, if the viewer can report the photo, `messageId`. */
export default function PhotoScreen({ route }) {
  const { fileName, messageId } = route.params;
  const [isReporting, setIsReporting] = useState(false);
  const reportButton = (
    <IconButton icon={Flag} label="Report" onPress={() => setIsReporting(true)} />
  );

  return (
    <Screen title="Photo" actions={Boolean(messageId) && reportButton}>
      <MessagePhoto url={`/photos/${encodeURIComponent(fileName)}`} label="Photo" isFullScreen />
      <ReportDialog
        isVisible={isReporting}
        targetType="message"
        targetId={messageId}
        onClose={() => setIsReporting(false)}
      />
    </Screen>
  );
}
