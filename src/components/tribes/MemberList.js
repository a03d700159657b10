import { useNavigation } from '@react-navigation/native';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useAccount } from '../../context/AccountContext';
import { useRemoveMember } from '../../hooks/tribes/useTribeMutations';
import { formatUserName } from '../../utils/format';
import ConfirmButton from '../dialogs/ConfirmButton';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';

function RemoveMemberButton({ tribe, member }) {
  const label = `Remove ${formatUserName(member)}`;
  return (
    <ConfirmButton
      icon={UserMinus}
      label={label}
      title={`${label}?`}
      message="They can only come back if you invite them."
      confirmLabel="Remove"
      mutation={useRemoveMember()}
      input={{ tribeId: tribe.id, userId: member.id }}
    />
  );
}

function MemberRow({ tribe, member, canRemove }) {
  const navigation = useNavigation();
  const isViewer = member.id === useAccount().user.id;
  const roles = [isViewer && 'You', member.id === tribe.ownerId && 'Owner'];
  return (
    <ListRow
      leading={<Avatar user={member} size={36} />}
      title={formatUserName(member)}
      subtitle={roles.filter(Boolean).join(' · ')}
      action={canRemove && <RemoveMemberButton tribe={tribe} member={member} />}
      onPress={isViewer ? undefined : () => navigation.navigate('Match', { userId: member.id })}
    />
  );
}

export default function MemberList({ tribe, isOwner }) {
  const navigation = useNavigation();
  const inviteButton = (
    <Button
      label="Invite"
      icon={UserPlus}
      variant="text"
      onPress={() => navigation.navigate('TribeInvite', { tribeId: tribe.id })}
    />
  );
  return (
    <Section title="Members" action={isOwner && inviteButton}>
      {tribe.members.map((member) => (
        <MemberRow
          key={member.id}
          tribe={tribe}
          member={member}
          canRemove={isOwner && member.id !== tribe.ownerId}
        />
      ))}
    </Section>
  );
}
