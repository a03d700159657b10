import Ban from 'lucide-react-native/icons/ban';
import Screen from '../../components/layout/Screen';
import QueryList from '../../components/states/QueryList';
import StatusMessage from '../../components/states/StatusMessage';
import Avatar from '../../components/ui/Avatar';
import Button from '../../components/ui/Button';
import ListRow from '../../components/ui/ListRow';
import { useBlockedUsers, useUnblockUser } from '../../hooks/matches/useBlocks';
import { formatUserName } from '../../utils/format';

function BlockedUserRow({ user }) {
  const unblock = useUnblockUser();
  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={formatUserName(user)}
      action={
        <Button
          label="Unblock"
          aria-label={`Unblock ${formatUserName(user)}`}
          variant="text"
          disabled={unblock.isPending}
          onPress={() => unblock.mutate(user.id)}
        />
      }
    />
  );
}

export default function BlockListScreen() {
  return (
    <Screen title="Blocked users">
      <QueryList
        query={useBlockedUsers()}
        subject="blocked users"
        renderItem={({ item }) => <BlockedUserRow user={item} />}
        empty={
          <StatusMessage
            icon={Ban}
            title="You haven’t blocked anyone"
            message="You can block someone from the menu on their page."
          />
        }
      />
    </Screen>
  );
}
