import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row with a title and a subtitle between `leading` (or an `icon`) and `trailing`. With `onPress`
 * and no `trailing`, it ends in a chevron.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  isSelected,
  titleColor,
  style,
  ...props
}) {
  const colors = useColors();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...props}
      onPress={onPress && (() => onPress())}
      style={[styles.row, isSelected && { backgroundColor: colors.primaryContainer }, style]}
    >
      {icon ? <Icon name={icon} size={22} color={titleColor ?? 'primaryText'} /> : leading}
      <Column gap="none" grow>
        <Text variant="denseTitle" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="onSurfaceVariant">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined && onPress ? <Icon name="chevron-right" size={22} /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.sm,
  },
});
