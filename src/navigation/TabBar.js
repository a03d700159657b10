import { Platform, View } from 'react-native';
import Badge from '../components/ui/Badge';
import Icon from '../components/ui/Icon';
import Text from '../components/ui/Text';
import Touchable from '../components/ui/Touchable';
import { createStyleHook } from '../theme/createStyleHook';
import { spacing } from '../theme/tokens';
import { TABS } from './routes';

// React Native maps 'tab' to no iOS trait, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

const useNoBadge = () => 0;

function TabButton({ tab, isSelected, onPress }) {
  const styles = useStyles();
  const { name, icon, useBadgeCount = useNoBadge } = tab;
  const badgeCount = useBadgeCount();
  const color = isSelected ? 'accent' : 'muted';

  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${name}, ${badgeCount} new` : name}
      onPress={onPress}
      style={styles.button}
    >
      <View>
        <Icon icon={icon} color={color} size={22} />
        <Badge count={badgeCount} style={styles.badge} />
      </View>
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {name}
      </Text>
    </Touchable>
  );
}

export default function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={state.index === index}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.background,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  button: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  badge: { position: 'absolute', top: -spacing.xs, left: spacing.lg },
}));
