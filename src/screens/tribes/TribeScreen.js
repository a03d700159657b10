import Popcorn from 'lucide-react-native/icons/popcorn';
import Screen from '../../components/layout/Screen';
import StatusMessage from '../../components/states/StatusMessage';
import JoinControls from '../../components/tribes/JoinControls';
import LeaveTribeButton from '../../components/tribes/LeaveTribeButton';
import MemberList from '../../components/tribes/MemberList';
import PartyList from '../../components/tribes/PartyList';
import TribeChatButton from '../../components/tribes/TribeChatButton';
import TribeHeading from '../../components/tribes/TribeHeading';
import TribeQueryView from '../../components/tribes/TribeQueryView';
import { useAccount } from '../../context/AccountContext';
import { useTribe } from '../../hooks/tribes/useTribes';

function TribeContent({ tribe, isOwner }) {
  return (
    <>
      <TribeHeading tribe={tribe} />
      {tribe.isMember ? (
        <>
          <PartyList tribe={tribe} isOwner={isOwner} />
          <MemberList tribe={tribe} isOwner={isOwner} />
        </>
      ) : (
        <StatusMessage
          icon={Popcorn}
          title="Pull up a seat"
          message="Join to meet the members, chat and come to watch parties."
        />
      )}
    </>
  );
}

export default function TribeScreen({ navigation, route }) {
  const { user } = useAccount();
  const query = useTribe(route.params.tribeId);
  // After a removal the cache still holds the Tribe, but its actions no longer apply.
  const tribe = query.error?.code === 'not_found' ? undefined : query.data;
  const isOwner = tribe?.ownerId === user.id;

  function renderFooter() {
    if (tribe.isMember) return <TribeChatButton tribe={tribe} />;
    return <JoinControls tribe={tribe} onDeclined={() => navigation.goBack()} />;
  }

  return (
    <Screen
      title="Tribe"
      actions={tribe?.isMember && <LeaveTribeButton tribe={tribe} isOwner={isOwner} />}
      footer={tribe && renderFooter()}
      scrolls
    >
      <TribeQueryView query={query} subject="this Tribe">
        {(loadedTribe) => <TribeContent tribe={loadedTribe} isOwner={isOwner} />}
      </TribeQueryView>
    </Screen>
  );
}
