import { StyleSheet } from 'react-native';
import { radii, spacing, tones } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
};

/** A message on the fill of a `tone`, with an optional `title` and one action. */
export function Notice({ tone = 'neutral', icon, title, message, actionLabel, onAction, style }) {
  const colors = useColors();
  const { fill, text } = tones[tone];
  const isLargeText = useIsLargeText();
  const action = actionLabel && (
    <Touchable onPress={() => onAction()} hitSlop={15}>
      <Text variant="small" weight="semibold" color={text} style={styles.action}>
        {actionLabel}
      </Text>
    </Touchable>
  );
  return (
    <Row
      gap="md"
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[fill] }, style]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={title ? 24 : 18} color={text} />
      <Column gap="none" grow>
        {title ? (
          <Text variant="denseTitle" color={text}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" color={text}>
            {message}
          </Text>
        ) : null}
        {isLargeText && action}
      </Column>
      {!isLargeText && action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.row, paddingVertical: 10, borderRadius: radii.input },
  action: { textDecorationLine: 'underline' },
});
