import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { tones } from '../../constants/theme';

const REASON_ICONS = { success: 'check-circle', warning: 'alert', neutral: 'information-outline' };

/** One reason for or against a proposal. `tone` is a key of REASON_ICONS. */
export function ReasonLine({ tone, text }) {
  const color = tones[tone].text;
  return (
    <Row gap="xs">
      <Icon name={REASON_ICONS[tone]} size={15} color={color} />
      <Text variant="small" color={color} style={styles.reason}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  reason: { flex: 1 },
});
