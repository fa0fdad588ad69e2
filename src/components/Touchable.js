import { Pressable, StyleSheet } from 'react-native';

/** A pressable area that shows the press. Its role defaults to button. */
export function Touchable({ style, role = 'button', ...props }) {
  return (
    <Pressable {...props} role={role} style={({ pressed }) => [style, pressed && styles.pressed]} />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
