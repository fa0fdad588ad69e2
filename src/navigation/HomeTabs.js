import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsWide } from '../hooks/useIsWide';
import { useUser } from '../hooks/useUser';
import { listTabs } from './routes';
import { renderTabLayout } from './SceneLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function HomeTabs() {
  const user = useUser();
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      screenLayout={renderTabLayout}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      {listTabs(user).map(({ name, getComponent, tab }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{ title: tab.title, iconName: tab.icon }}
        />
      ))}
    </Tab.Navigator>
  );
}
