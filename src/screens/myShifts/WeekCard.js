import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { DurationFigure } from '../../components/DurationFigure';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { statuses } from '../../constants/statuses';
import { radii, spacing, tones } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatDuration, splitDuration } from '../../utils/duration';
import {
  addDays,
  formatDay,
  formatDayRange,
  getProjectDay,
  getWeekStart,
} from '../../utils/projectTime';
import { getWeekRange, summarizeWeek } from './weekSummary';

const LEGEND_STATUSES = ['approved', 'inReview', 'planned'];
const GRID_MAX_FONT_SCALE = 1.2;

export function WeekCard({ schedule, now }) {
  const { project } = useProject();
  const today = getProjectDay(now, project);
  const { firstWeek, lastWeek } = getWeekRange(schedule, project);
  const [chosenWeek, setChosenWeek] = useState(null);
  // The median keeps the week inside the range.
  const weekStart = [firstWeek, chosenWeek ?? getWeekStart(today), lastWeek].sort()[1];
  const summary = summarizeWeek(schedule, weekStart, now);

  return (
    <Card padded>
      <Row justify="space-between" wrap>
        <Column gap="none">
          <Text variant="small" color="onSurfaceVariant">
            {t('myShifts.worked', { days: formatDayRange(weekStart, addDays(weekStart, 6)) })}
          </Text>
          <DurationFigure minutes={summary.approved + summary.inReview} />
        </Column>
        <Column gap="none">
          {LEGEND_STATUSES.map((status) => (
            <LegendRow key={status} status={status} minutes={summary[status]} />
          ))}
        </Column>
      </Row>
      <Row gap="xs" align="stretch">
        {summary.days.map((item) => (
          <DayCell key={item.day} {...item} isToday={item.day === today} />
        ))}
      </Row>
      {firstWeek !== lastWeek && (
        <Row justify="space-between" style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label={t('myShifts.previousWeek')}
            isDisabled={weekStart === firstWeek}
            onPress={() => setChosenWeek(addDays(weekStart, -7))}
          />
          <Text variant="small" color="onSurfaceVariant">
            {weekStart === getWeekStart(today)
              ? t('myShifts.thisWeek')
              : t('myShifts.weekOf', { day: formatDay(weekStart, 'dayMonth') })}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('myShifts.nextWeek')}
            isDisabled={weekStart === lastWeek}
            onPress={() => setChosenWeek(addDays(weekStart, 7))}
          />
        </Row>
      )}
    </Card>
  );
}

function LegendRow({ status, minutes }) {
  const { icon, tone } = statuses[status];
  return (
    <Row gap="xs" style={styles.legendRow}>
      <Icon name={icon} size={14} color={tones[tone].icon} />
      <Text variant="caption" color="onSurfaceVariant" style={styles.legendLabel}>
        {t(`common.statuses.${status}`)}
      </Text>
      <Text variant="caption" weight="semibold" tabular>
        {formatDuration(minutes)}
      </Text>
    </Row>
  );
}

function formatShortDuration(totalMinutes) {
  const { hours, minutes } = splitDuration(totalMinutes);
  return `${hours}${t('common.hourUnit')}${totalMinutes % 60 === 0 ? '' : minutes}`;
}

function DayCell({ day, status, minutes, isToday }) {
  const colors = useColors();
  const { icon = 'minus', tone } = statuses[status] ?? {};
  const statusTone = tones[tone] ?? { fill: 'surface', text: 'onSurfaceVariant' };
  const { fill, text } = isToday ? { fill: 'primary', text: 'onPrimary' } : statusTone;
  const borderColor = fill === 'surface' ? colors.outlineVariant : colors[fill];
  const textProps = { color: text, numberOfLines: 1, maxFontSizeMultiplier: GRID_MAX_FONT_SCALE };
  const description = status
    ? `${t(`common.statuses.${status}`)}, ${formatDuration(minutes)}`
    : t('myShifts.off');

  return (
    <Column
      accessible
      role="img"
      aria-label={t('common.labelledValue', { label: formatDay(day, 'long'), value: description })}
      gap="none"
      align="center"
      grow
      style={[styles.cell, { backgroundColor: colors[fill], borderColor }]}
    >
      <Text variant="caption" {...textProps}>
        {formatDay(day, 'weekday')}
      </Text>
      <Text variant="title" tabular {...textProps}>
        {formatDay(day, 'dayOfMonth')}
      </Text>
      <Icon name={icon} size={16} color={text} />
      <Text variant="grid" weight="semibold" {...textProps} style={styles.cellDuration}>
        {status ? formatShortDuration(minutes) : t('myShifts.off')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  legendRow: { minHeight: 19 },
  legendLabel: { flexGrow: 1, paddingRight: spacing.sm },
  cell: { paddingVertical: 6, borderWidth: 1, borderRadius: radii.input },
  cellDuration: { marginTop: 2, letterSpacing: -0.3 },
  pager: { marginHorizontal: -spacing.sm, marginTop: -spacing.sm, marginBottom: -spacing.row },
});
