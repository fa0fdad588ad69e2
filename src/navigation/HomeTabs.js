import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsWide } from '../hooks/useIsWide';
import { useUser } from '../hooks/useUser';
import { listTabs } from './routes';
import { renderSceneLayout } from './SceneLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function HomeTabs() {
  const user = useUser();
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      screenLayout={renderSceneLayout}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      {listTabs(user).map(({ name, component, tab }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: tab.title, iconName: tab.icon }}
        />
      ))}
    </Tab.Navigator>
  );
}
