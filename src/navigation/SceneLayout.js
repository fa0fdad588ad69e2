import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/** The `screenLayout` of a navigator: keeps the keyboard focus out of covered screens. */
export function renderSceneLayout({ children }) {
  return <SceneLayout>{children}</SceneLayout>;
}

function SceneLayout({ children }) {
  return (
    <View inert={!useIsFocused()} style={styles.scene}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
