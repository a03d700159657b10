import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import DeletionDialog from '../../components/account/DeletionDialog';
import OperatorLinks from '../../components/account/OperatorLinks';
import Logo from '../../components/layout/Logo';
import Screen from '../../components/layout/Screen';
import StatusMessage from '../../components/states/StatusMessage';
import Button from '../../components/ui/Button';
import { useRequestSuspendedDeletion } from '../../hooks/account/useRequestDeletion';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const TITLE = 'This account has been suspended';

export default function SuspendedScreen({ handle, deletionToken, onDismiss }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useRequestSuspendedDeletion(deletionToken, onDismiss);
  useAnnouncement(TITLE);

  const footer = (
    <>
      <Button label="Use another account" variant="secondary" onPress={onDismiss} />
      <Button
        label="Delete my data"
        variant="text"
        isLoading={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Screen title={<Logo />} footer={footer} scrolls>
      <StatusMessage
        icon={Ban}
        title={TITLE}
        message={`A moderator suspended @${handle} after a report. If that’s a mistake, get in touch.`}
      >
        <OperatorLinks />
      </StatusMessage>
      <DeletionDialog
        handle={handle}
        isVisible={isConfirming}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
