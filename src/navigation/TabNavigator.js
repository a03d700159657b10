import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { ScreenContext } from '../context/ScreenContext';
import { TABS } from './routes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();
// A browser's back button retraces the tabs, while Android's returns to the first one.
const BACK_BEHAVIOR = Platform.select({ web: 'fullHistory', default: 'firstRoute' });
const TAB_CONTEXT = { isTab: true };

// A browser keeps covered tabs in the page, where the Tab key would reach their controls.
function TabScene({ children }) {
  return (
    <View inert={!useIsFocused()} style={styles.scene}>
      <ScreenContext value={TAB_CONTEXT}>{children}</ScreenContext>
    </View>
  );
}

export default function TabNavigator() {
  return (
    <Tab.Navigator
      backBehavior={BACK_BEHAVIOR}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
