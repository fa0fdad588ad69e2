import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { TimeRange } from '../../../components/TimeRange';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';
import { formatDay, formatTime } from '../../../utils/projectTime';
import { getEntryBadge, getEventBadge, getUnclockedBadge } from '../flags';
import { formatEvent, formatWorkedMinutes, getPersonName, getRecordNames } from '../formatting';
import { EntryCheckbox } from './SelectionCheckbox';

const DETAIL_TEXT = { variant: 'small', color: 'onSurfaceVariant' };

/** A name and a `badge`, above `details` and a `duration`. Long texts wrap below one another. */
function ReviewRow({ name, badge, details, duration, checkbox, onPress }) {
  const isLargeText = useIsLargeText();
  const Container = onPress ? Touchable : View;
  // Without a badge the duration has its own column, unless large text needs that width.
  const hasDurationColumn = !isLargeText && !badge;
  const durationText = duration ? (
    <Text weight="semibold" tabular style={styles.duration}>
      {duration}
    </Text>
  ) : null;
  return (
    <Row gap="none">
      {checkbox}
      <Container onPress={onPress} style={[styles.row, checkbox && styles.afterCheckbox]}>
        <Column gap="none" grow style={badge && styles.lines}>
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="denseTitle" numberOfLines={isLargeText ? 4 : 2}>
              {name}
            </Text>
            {badge && <Badge {...badge} />}
          </Row>
          <Row align="flex-end" justify="space-between" wrap={isLargeText} style={styles.details}>
            {details}
            {!hasDurationColumn && durationText}
          </Row>
        </Column>
        {hasDurationColumn && durationText}
        {onPress && !checkbox && <Icon name="chevron-right" size={22} style={styles.chevron} />}
      </Container>
    </Row>
  );
}

function PostAndTime({ record, start, end, showsDay }) {
  const project = useProject();
  const isLargeText = useIsLargeText();
  const { timeZone } = project;
  const { post, role } = getRecordNames(record, project);
  const prefix = joinDetails(showsDay && formatDay(record.day, 'short'), post ?? role);
  const time = end ? (
    <TimeRange {...{ start, end, timeZone }} {...DETAIL_TEXT} />
  ) : (
    <Text {...DETAIL_TEXT}>{t('hours.inAt', { time: formatTime(start, timeZone) })}</Text>
  );
  if (isLargeText) {
    return (
      <Column gap="none" style={styles.postAndTime}>
        {prefix ? <Text {...DETAIL_TEXT}>{prefix}</Text> : null}
        {time}
      </Column>
    );
  }
  return (
    // Two texts, so that a line never breaks inside the time range.
    <Row gap="none" wrap style={styles.postAndTime}>
      {prefix ? <Text {...DETAIL_TEXT}>{`${prefix} · `}</Text> : null}
      {time}
    </Row>
  );
}

export function EntryRow({ item: entry, showsDay, selection, onPress }) {
  const hasBadge = entry.flags.length > 0 || entry.status === 'corrected';
  return (
    <ReviewRow
      name={entry.display_name}
      badge={hasBadge ? getEntryBadge(entry) : undefined}
      details={
        <PostAndTime
          record={entry}
          start={entry.clock_in}
          end={entry.clock_out}
          showsDay={showsDay}
        />
      }
      duration={formatWorkedMinutes(entry)}
      checkbox={
        selection && entry.section === 'ready' ? (
          <EntryCheckbox entry={entry} selection={selection} />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}

export function EventRow({ item: event, onPress }) {
  const { timeZone } = useProject();
  return (
    <ReviewRow
      name={getPersonName(event)}
      badge={getEventBadge(event)}
      details={<Text {...DETAIL_TEXT}>{formatEvent(event, timeZone)}</Text>}
      onPress={onPress}
    />
  );
}

export function UnclockedRow({ item: assignment, showsDay, onPress }) {
  return (
    <ReviewRow
      name={assignment.display_name}
      badge={getUnclockedBadge(assignment)}
      details={
        <PostAndTime
          record={assignment}
          start={assignment.starts_at}
          end={assignment.ends_at}
          showsDay={showsDay}
        />
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 54,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.sm,
  },
  afterCheckbox: { paddingLeft: 0 },
  lines: { gap: 2 },
  details: { rowGap: 0 },
  postAndTime: { flexShrink: 1 },
  duration: { flexShrink: 0 },
  chevron: { marginLeft: -spacing.xs, marginRight: -6 },
});
