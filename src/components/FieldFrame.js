import { StyleSheet, View } from 'react-native';
import { maxFontScales, radii, spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** The outline, label and message that every field shares. Fields stand on the `surface` colour. */
export function FieldFrame({ label, error, hint, isFocused, grow, children }) {
  const colors = useColors();
  const isEmphasized = Boolean(error) || isFocused;
  const borderColor = (error && colors.error) || (isFocused ? colors.primary : colors.outline);
  const labelColor = (error && 'error') || (isFocused ? 'primaryText' : 'onSurfaceVariant');

  return (
    <Column gap="xs" grow={grow} style={styles.field}>
      <View style={[styles.box, { backgroundColor: colors.surface }]}>
        <View style={[styles.outline, { borderColor, borderWidth: isEmphasized ? 2 : 1 }]} />
        <Text
          aria-hidden
          variant="caption"
          color={labelColor}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.control}
          style={[styles.label, { backgroundColor: colors.surface }]}
        >
          {label}
        </Text>
        {children}
      </View>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

/** The error of a field, or else its hint. */
export function FieldMessage({ error, hint }) {
  if (!error && !hint) return null;
  return (
    <Row gap="xs" align="flex-start" role={error ? 'alert' : undefined} style={styles.message}>
      {error ? <Icon name="alert-circle" size={16} color="error" /> : null}
      <Text variant="small" color={error ? 'error' : 'onSurfaceVariant'}>
        {error || hint}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: spacing.sm },
  box: { flexDirection: 'row', alignItems: 'center', minHeight: 54, borderRadius: radii.input },
  outline: { ...StyleSheet.absoluteFill, borderRadius: radii.input, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    bottom: '100%',
    transform: [{ translateY: '50%' }],
    left: 10,
    maxWidth: '90%',
    paddingHorizontal: spacing.xs,
  },
  message: { paddingHorizontal: 2 },
});
