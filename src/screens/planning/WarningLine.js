import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { radii, spacing, tones } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

/** A remark under a list row. Unlike a Badge it wraps, and unlike a Notice it is not announced. */
export function WarningLine({ message, tone = 'warning' }) {
  const colors = useColors();
  const { fill, text } = tones[tone];
  return (
    <Row style={[styles.line, { backgroundColor: colors[fill] }]}>
      <Icon name={tone === 'warning' ? 'alert' : 'information-outline'} size={15} color={text} />
      <Text variant="caption" weight="semibold" color={text}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: 10, paddingVertical: spacing.xs + 1, borderRadius: radii.chip },
});
