import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import Chat from '../../components/chat/Chat';
import Screen from '../../components/layout/Screen';
import SocketBanner from '../../components/states/SocketBanner';
import StatusMessage from '../../components/states/StatusMessage';
import TribeQueryView from '../../components/tribes/TribeQueryView';
import IconButton from '../../components/ui/IconButton';
import { useTribe } from '../../hooks/tribes/useTribes';

export default function TribeChatScreen({ navigation, route }) {
  const { tribeId } = route.params;
  const query = useTribe(tribeId);
  const openTribe = () => navigation.navigate('Tribe', { tribeId }, { pop: true });

  return (
    <Screen
      title={query.data?.name ?? 'Chat'}
      actions={<IconButton icon={Users} label="About this Tribe" onPress={openTribe} />}
      banner={<SocketBanner />}
    >
      <TribeQueryView query={query} subject="this chat">
        {(tribe) =>
          tribe.isMember ? (
            <Chat threadId={tribe.threadId} />
          ) : (
            <StatusMessage
              icon={Lock}
              title="This chat is for members"
              action={{ label: 'See the Tribe', onPress: openTribe }}
            />
          )
        }
      </TribeQueryView>
    </Screen>
  );
}
