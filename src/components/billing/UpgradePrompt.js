import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { PRODUCTS } from '../../theme/products';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import Text from '../ui/Text';
import BenefitList from './BenefitList';

/** Stands where paid content would be: what the user would get, and the way to that plan. */
export default function UpgradePrompt({ productId = 'premium', title, benefits }) {
  const navigation = useNavigation();
  const { name, icon } = PRODUCTS[productId];
  return (
    <Panel>
      <Row>
        <Icon icon={Lock} color="accent" />
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
      </Row>
      <BenefitList benefits={benefits} />
      <Button
        label={`See ${name}`}
        icon={icon}
        variant="secondary"
        onPress={() => navigation.navigate('Subscription', { productId })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
