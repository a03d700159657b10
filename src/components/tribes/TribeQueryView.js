import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import QueryView from '../states/QueryView';
import StatusMessage from '../states/StatusMessage';

/** A QueryView for the query of useTribe(), which tells a removed member what has happened. */
export default function TribeQueryView({ query, ...props }) {
  const navigation = useNavigation();
  const openTribes = () => navigation.navigate('Tabs', { screen: 'Tribes' }, { pop: true });

  if (!query.error?.details?.isRemoved) return <QueryView query={query} {...props} />;
  return (
    <StatusMessage
      icon={DoorOpen}
      title="You’re no longer in this Tribe"
      message={query.error.message}
      action={{ label: 'See your Tribes', onPress: openTribes }}
    />
  );
}
