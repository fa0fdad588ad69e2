import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/** The `screenLayout` of a stack: keeps the keyboard focus out of covered screens. */
export function renderStackLayout({ children }) {
  return <SceneLayout>{children}</SceneLayout>;
}

/** The `screenLayout` of the tabs: it also spares a browser the layout and paint of hidden tabs. */
export function renderTabLayout({ route, children }) {
  return <TabLayout routeKey={route.key}>{children}</TabLayout>;
}

function TabLayout({ routeKey, children }) {
  // Not useIsFocused: the selected tab stays visible below a sheet.
  const isSelected = useNavigationState(({ routes, index }) => routes[index].key === routeKey);
  return <SceneLayout isHidden={!isSelected}>{children}</SceneLayout>;
}

function SceneLayout({ isHidden, children }) {
  return (
    <View inert={!useIsFocused()} style={[styles.scene, isHidden && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Unlike display: none, it keeps the measured rows of lists. A phone detaches hidden tabs itself.
  hidden: { contentVisibility: 'hidden' },
});
