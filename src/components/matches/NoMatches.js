import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { MIN_OVERLAP } from '../../../rules/matches.js';
import { spacing } from '../../theme/tokens';
import StatusMessage from '../states/StatusMessage';
import ProgressBar from '../ui/ProgressBar';
import Text from '../ui/Text';

/** The Matches tab's empty state. `verdictCount` is the user's number of loves and hates. */
export default function NoMatches({ verdictCount, hasCompanions }) {
  const navigation = useNavigation();

  if (verdictCount >= MIN_OVERLAP && hasCompanions) {
    return <Text color="muted">Anyone else who loves and hates what you do will appear here.</Text>;
  }
  if (verdictCount >= MIN_OVERLAP) {
    return (
      <StatusMessage
        icon={Sparkles}
        title="No matches yet"
        message="Nobody shares your taste so far. Keep swiping, or see how a friend compares."
        action={{ label: 'Start a session', onPress: () => navigation.navigate('NewSession') }}
      />
    );
  }
  return (
    <StatusMessage
      icon={HeartHandshake}
      title={`Swipe ${MIN_OVERLAP} films to find matches`}
      message={`${verdictCount} of ${MIN_OVERLAP} so far. Loves and hates both count.`}
      action={{ label: 'Start swiping', onPress: () => navigation.navigate('Feed') }}
    >
      <View style={styles.progress}>
        <ProgressBar label="Films swiped" progress={verdictCount / MIN_OVERLAP} />
      </View>
    </StatusMessage>
  );
}

const styles = StyleSheet.create({ progress: { width: '70%', marginVertical: spacing.sm } });
