import { StyleSheet } from 'react-native';
import { radii } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` names the action for screen readers. `isTonal` gives it a filled square. */
export function IconButton({ icon, label, onPress, color = 'onSurface', isTonal, isDisabled }) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      hitSlop={2}
      style={[
        styles.button,
        isTonal && { backgroundColor: colors.primaryContainer },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color={isTonal ? 'onPrimaryContainer' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  disabled: { opacity: 0.38 },
});
