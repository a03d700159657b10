import { useNavigation } from '@react-navigation/native';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useAccount } from '../../context/AccountContext';
import { useDeleteTake, usePinTake, useUnpinTake } from '../../hooks/takes/useTakes';
import ConfirmDialog from '../dialogs/ConfirmDialog';
import MenuButton from '../dialogs/MenuButton';

function usePinItems(take) {
  const navigation = useNavigation();
  const { user } = useAccount();
  const pin = usePinTake();
  const unpin = useUnpinTake();

  if (user.pinnedTakeId === take.id) {
    return [{ label: 'Unpin from profile', icon: PinOff, onPress: () => unpin.mutate(take.id) }];
  }
  if (take.status === 'hidden') return [];
  if (user.tier === 'premium') {
    return [{ label: 'Pin to profile', icon: Pin, onPress: () => pin.mutate(take.id) }];
  }
  const openPlans = () => navigation.navigate('Subscription', { productId: 'premium' });
  return [{ label: 'Pin with Premium', icon: Pin, onPress: openPlans }];
}

export default function OwnTakeMenu({ take }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const pinItems = usePinItems(take);
  const deletion = useDeleteTake();

  return (
    <>
      <MenuButton
        label="More about your take"
        title="Your take"
        items={[
          ...pinItems,
          { label: 'Delete', icon: Trash, onPress: () => setIsConfirming(true) },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete your take?"
        message="Its votes go with it. This can’t be undone."
        confirmLabel="Delete take"
        onConfirm={() => deletion.mutate(take.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
