import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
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
  const isLargeText = useIsLargeText();
  const texts = (
    <>
      <Text variant="denseTitle" color={titleColor} numberOfLines={isLargeText ? 4 : 2}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" color="onSurfaceVariant">
          {subtitle}
        </Text>
      ) : null}
    </>
  );
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...props}
      onPress={onPress && (() => onPress())}
      style={[styles.row, isSelected && { backgroundColor: colors.primaryContainer }, style]}
    >
      {icon ? <Icon name={icon} size={22} color={titleColor ?? 'primaryText'} /> : leading}
      {isLargeText && trailing ? (
        <Row gap="xs" wrap grow>
          <View style={styles.wrappingTexts}>{texts}</View>
          {trailing}
        </Row>
      ) : (
        <>
          <Column gap="none" grow>
            {texts}
          </Column>
          {trailing === undefined && onPress ? <Icon name="chevron-right" size={22} /> : trailing}
        </>
      )}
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
  // A trailing element that needs more than the rest of the line moves below the texts.
  wrappingTexts: { flexGrow: 1, flexBasis: '70%' },
});
