import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { ScreenContext } from '../context/ScreenContext';
import TabBar from './TabBar';
import { useAccountRoutes } from './useAccountRoutes';

const Tab = createBottomTabNavigator();
// A browser's back button retraces the tabs, while Android's returns to the first one.
const BACK_BEHAVIOR = Platform.select({ web: 'fullHistory', default: 'firstRoute' });
const TAB_CONTEXT = { isTab: true };
const NO_TAB_BAR_CONTEXT = {};

// A browser keeps covered tabs in the page, where the Tab key would reach their controls.
function TabScene({ hasTabBar, children }) {
  return (
    <View inert={!useIsFocused()} style={styles.scene}>
      <ScreenContext value={hasTabBar ? TAB_CONTEXT : NO_TAB_BAR_CONTEXT}>{children}</ScreenContext>
    </View>
  );
}

export default function TabNavigator() {
  const { tabs } = useAccountRoutes();
  const hasTabBar = tabs.length > 1;
  return (
    <Tab.Navigator
      backBehavior={BACK_BEHAVIOR}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene hasTabBar={hasTabBar}>{children}</TabScene>}
      tabBar={(props) => hasTabBar && <TabBar {...props} />}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
