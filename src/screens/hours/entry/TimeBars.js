import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { TimeRange } from '../../../components/TimeRange';
import { radii, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { countMinutes, formatDuration, HOUR_MS } from '../../../utils/duration';
import { formatTime } from '../../../utils/projectTime';

const AXIS_MARGIN_MS = HOUR_MS / 2;

/**
 * Draws `bars`, each `{label, start, end, color, textColor}`, on one time axis. A bar without a
 * start is left out, and one without an end is a dot.
 */
export function TimeBars({ bars }) {
  const colors = useColors();
  const { timeZone } = useProject();
  const shownBars = bars.filter((bar) => bar?.start);
  if (shownBars.length === 0) return null;

  const instants = shownBars.flatMap(({ start, end }) => [start, end ?? start]).map(Date.parse);
  const axisStart = Math.min(...instants) - AXIS_MARGIN_MS;
  const axisLength = Math.max(...instants) + AXIS_MARGIN_MS - axisStart;
  const getPercentage = (instant) => (100 * (Date.parse(instant) - axisStart)) / axisLength;

  return (
    <Column gap="md" style={[styles.panel, { backgroundColor: colors.background }]}>
      {shownBars.map(({ label, start, end, color, textColor }) => (
        <Column key={label} gap="xs">
          <Row wrap>
            <Text variant="small" color="onSurfaceVariant" style={styles.label}>
              {label}
            </Text>
            {end ? (
              <TimeRange {...{ start, end, timeZone }} variant="small" weight="semibold" />
            ) : (
              <Text variant="small" weight="semibold" tabular>
                {t('hours.inAt', { time: formatTime(start, timeZone) })}
              </Text>
            )}
            <Text variant="small" weight="semibold" color={textColor} tabular style={styles.total}>
              {end ? formatDuration(countMinutes(start, end)) : '–'}
            </Text>
          </Row>
          <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
            <View
              style={[
                styles.bar,
                {
                  backgroundColor: colors[color],
                  marginLeft: `${getPercentage(start)}%`,
                  width: `${getPercentage(end ?? start) - getPercentage(start)}%`,
                },
              ]}
            />
          </View>
        </Column>
      ))}
    </Column>
  );
}

export function createPlannedBar(start, end) {
  return { label: t('hours.bars.planned'), start, end, color: 'outline' };
}

/** The bar of a checker's times. `times` is the result of resolveTimes; invalid ones have no bar. */
export function createEditedBar(label, times) {
  if (times.clock_in.error || times.clock_out.error) return null;
  const [start, end] = [times.clock_in.instant, times.clock_out.instant];
  return { label, start, end, color: 'primary', textColor: 'primaryText' };
}

const styles = StyleSheet.create({
  panel: { padding: spacing.row, borderRadius: radii.card },
  label: { minWidth: 68 },
  total: { marginLeft: 'auto' },
  track: { height: 6, borderRadius: 3 },
  bar: { height: 6, minWidth: 6, borderRadius: 3 },
});
