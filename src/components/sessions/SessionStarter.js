import { useNavigation } from '@react-navigation/native';
import Swords from 'lucide-react-native/icons/swords';
import { StyleSheet, View } from 'react-native';
import { SAMPLE_POSTERS } from '../../theme/samplePosters';
import { spacing } from '../../theme/tokens';
import PosterFan from '../films/PosterFan';
import Button from '../ui/Button';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import Text from '../ui/Text';

const POSTERS = [SAMPLE_POSTERS.alien, SAMPLE_POSTERS.jaws, SAMPLE_POSTERS.up];

export default function SessionStarter() {
  const navigation = useNavigation();
  return (
    <Panel>
      <Row>
        <View style={styles.texts}>
          <Text variant="title">What shall we watch?</Text>
          <Text variant="small" color="muted">
            Swipe the same 20 films and see where you agree.
          </Text>
        </View>
        <View style={styles.posters}>
          <PosterFan sources={POSTERS} />
        </View>
      </Row>
      <Button label="New session" icon={Swords} onPress={() => navigation.navigate('NewSession')} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xs },
  posters: { width: '48%', alignSelf: 'stretch' },
});
