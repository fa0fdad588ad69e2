import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet } from 'react-native';
import { Anchor } from '../../components/Anchor';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { fixedColors, radii, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

const LOOKS = {
  clockIn: { ...fixedColors.clockIn, icon: 'login', halo: 'primaryContainer' },
  clockOut: { ...fixedColors.clockOut, icon: 'logout', halo: 'warningContainer' },
};

/** The round button with the likely action. `action` is 'clockIn' or 'clockOut'. */
export function ClockButton({ action, label, diameter, isDisabled, onPress }) {
  const colors = useColors();
  const look = LOOKS[action];

  return (
    <Anchor name="clockButton" style={[styles.halo, { backgroundColor: colors[look.halo] }]}>
      <Pressable
        role="button"
        aria-label={label}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <LinearGradient
          colors={look.gradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[styles.face, { width: diameter, height: diameter }]}
        >
          <Icon name={look.icon} size={diameter / 4} color={look.label} />
          <Text
            variant="figure"
            color={look.label}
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
