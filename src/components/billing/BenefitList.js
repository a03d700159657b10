import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function BenefitList({ benefits }) {
  return (
    <View style={styles.list}>
      {benefits.map((benefit) => (
        <Row key={benefit}>
          <Icon icon={Check} color="love" size={sizes.smallIcon} />
          <Text style={styles.benefit}>{benefit}</Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm }, benefit: { flex: 1 } });
