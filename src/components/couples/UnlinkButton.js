import { useState } from 'react';
import { useUnlinkPartner } from '../../hooks/couples/useCouple';
import { formatUserName } from '../../utils/format';
import ConfirmDialog from '../dialogs/ConfirmDialog';
import HeaderButton from '../layout/HeaderButton';

export default function UnlinkButton({ partner }) {
  const unlinking = useUnlinkPartner();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <HeaderButton
        label="Unlink"
        isLoading={unlinking.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Unlink from ${formatUserName(partner)}?`}
        message="You’ll stop seeing each other’s watchlists. The Couple Pass stays with whoever bought it."
        confirmLabel="Unlink us"
        onConfirm={unlinking.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
