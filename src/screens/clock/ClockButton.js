import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet } from 'react-native';
import { Anchor } from '../../components/Anchor';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { fixedColors, radii, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

const APPEARANCE_BY_ACTION = {
  clockIn: { ...fixedColors.clockIn, icon: 'login', halo: 'primaryContainer' },
  clockOut: { ...fixedColors.clockOut, icon: 'logout', halo: 'warningContainer' },
};

/** The round button with the likely action. `action` is 'clockIn' or 'clockOut'. */
export function ClockButton({ action, label, diameter, isDisabled, onPress }) {
  const colors = useColors();
  const appearance = APPEARANCE_BY_ACTION[action];

  return (
    <Anchor name="clockButton" style={[styles.halo, { backgroundColor: colors[appearance.halo] }]}>
      <Pressable
        role="button"
        aria-label={label}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <LinearGradient
          colors={appearance.gradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[styles.face, { width: diameter, height: diameter }]}
        >
          <Icon name={appearance.icon} size={diameter / 4} color={appearance.label} />
          <Text
            variant="figure"
            color={appearance.label}
            align="center"
            maxFontSizeMultiplier={1.2}
            style={{ fontSize: diameter / 8 }}
          >
            {label}
          </Text>
        </LinearGradient>
      </Pressable>
    </Anchor>
  );
}

const styles = StyleSheet.create({
  halo: { padding: spacing.md, borderRadius: radii.round },
  button: { borderRadius: radii.round, overflow: 'hidden' },
  pressed: { transform: [{ scale: 0.96 }], opacity: 0.9 },
  face: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
