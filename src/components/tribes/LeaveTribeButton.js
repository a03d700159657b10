import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useLeaveTribe } from '../../hooks/tribes/useTribeMutations';
import ConfirmButton from '../dialogs/ConfirmButton';

function describeConsequence(tribe, isOwner) {
  if (tribe.memberCount === 1) {
    return 'You’re its last member, so it will be deleted with its chat.';
  }
  if (isOwner) return 'It will pass to its longest-standing member.';
  if (tribe.visibility === 'private') return 'You’ll need a new invitation to come back.';
  return 'You can join again later.';
}

export default function LeaveTribeButton({ tribe, isOwner }) {
  const navigation = useNavigation();
  const leave = useLeaveTribe({
    onLeft: () => navigation.navigate('Tabs', { screen: 'Tribes' }, { pop: true }),
  });
  return (
    <ConfirmButton
      icon={LogOut}
      label="Leave Tribe"
      title={`Leave ${tribe.name}?`}
      message={describeConsequence(tribe, isOwner)}
      confirmLabel="Leave"
      mutation={leave}
      input={tribe.id}
    />
  );
}
