import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Heart from 'lucide-react-native/icons/heart';
import { View } from 'react-native';
import { useCouple } from '../../hooks/couples/useCouple';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import { formatUserName } from '../../utils/format';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';

const COUPLE_SUBTITLE = 'Watchlists and tonight’s pick';

/** While `couple` has not loaded, the texts fit a user with or without a partner. */
function getTexts(couple) {
  if (!couple) return { title: 'You & your partner', subtitle: COUPLE_SUBTITLE };
  if (couple.partner) {
    return { title: `You & ${formatUserName(couple.partner)}`, subtitle: COUPLE_SUBTITLE };
  }
  if (couple.couplePass) {
    return { title: 'Link your partner', subtitle: 'Share a code, or enter partner code' };
  }
  return { title: 'Enter partner code', subtitle: 'One Couple Pass covers you both' };
}

/** The way from the Sessions tab to the Couple screen. */
export default function CoupleRow() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: couple } = useCouple();
  return (
    <ListRow
      {...getTexts(couple)}
      leading={
        <View style={styles.disc}>
          <Icon icon={Heart} color="accent" isFilled={Boolean(couple?.partner)} />
        </View>
      }
      trailing={<Icon icon={ChevronRight} color="muted" />}
      onPress={() => navigation.navigate('Couple')}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  disc: {
    padding: spacing.sm + spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
}));
