import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { radii, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatTime } from '../../../utils/projectTime';

function formatRationale(suggestion, timeZone) {
  const formatSentence = (field) =>
    suggestion[field] &&
    t(`hours.suggestion.${field}`, {
      time: formatTime(suggestion[field], timeZone),
      count: suggestion.colleague_count,
    });
  const fields = ['shift_end', 'colleague_clock_out', 'next_clock_in'];
  return fields.map(formatSentence).filter(Boolean).join(' ');
}

/** Offers the server's suggested clock-out. `onAccept(clockOut, reason)` only fills in the form. */
export function SuggestionCard({ suggestion, onAccept }) {
  const colors = useColors();
  const { timeZone } = useProject();
  const time = formatTime(suggestion.clock_out, timeZone);
  const rationale = formatRationale(suggestion, timeZone);
  return (
    <Row gap="md" wrap style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <Column gap="xs" style={styles.text}>
        <Row gap="xs">
          <Icon name="lightbulb-on-outline" size={18} color="onPrimaryContainer" />
          <Text variant="denseTitle" color="onPrimaryContainer">
            {t('hours.suggestion.title')}
          </Text>
        </Row>
        <Text variant="small" color="onPrimaryContainer">
          {rationale}
        </Text>
      </Column>
      <Button
        size="compact"
        label={t('hours.suggestion.use', { time })}
        onPress={() => onAccept(suggestion.clock_out, t('hours.suggestion.reason', { rationale }))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.row, borderRadius: radii.card },
  text: { flexGrow: 1, flexBasis: 180 },
});
