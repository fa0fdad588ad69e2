import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { PersonCell } from '../../../components/PersonCell';
import { Text } from '../../../components/Text';
import { formatDayOffset, TimeRange } from '../../../components/TimeRange';
import { tones } from '../../../constants/theme';
import { t } from '../../../i18n';
import { countMinutes, formatDuration } from '../../../utils/duration';
import { joinDetails } from '../../../utils/joinDetails';
import { countDaysBetween, formatDay, getWallTime } from '../../../utils/projectTime';
import { getEntryBadge, getEventBadge, getUnclockedBadge, listFlags } from '../flags';
import { formatWorkedMinutes, getEventField, getPersonName, getRecordNames } from '../formatting';

const SOURCE_ICONS = {
  self: 'cellphone',
  kiosk: 'tablet-cellphone',
  lead: 'account-check-outline',
  manual: 'pencil-outline',
};

function formatDifference(entry) {
  if (!entry.clock_out || !entry.planned_start) return '–';
  const difference = entry.worked_minutes - countMinutes(entry.planned_start, entry.planned_end);
  const minutes = Math.abs(difference);
  const sign = ['−', '', '+'][Math.sign(difference) + 1];
  return sign + (minutes < 60 ? t('common.minutes', { minutes }) : formatDuration(minutes));
}

function formatClockTime(instant, record, timeZone) {
  if (!instant) return '–';
  const { day, time } = getWallTime(instant, timeZone);
  const dayOffset = countDaysBetween(record.day ?? day, day);
  return dayOffset < 0 ? `${time} −${-dayOffset}` : time + formatDayOffset(dayOffset);
}

/** `flag` emphasizes the text in its tone. */
function CellText({ flag, isStrong, isMuted, children }) {
  const plainColor = isMuted ? 'onSurfaceVariant' : 'onSurface';
  return (
    <Text
      variant="small"
      weight={flag || isStrong ? 'semibold' : 'regular'}
      color={flag ? tones[flag.tone].text : plainColor}
      tabular
      numberOfLines={1}
    >
      {children}
    </Text>
  );
}

function renderPlanned(start, end, timeZone) {
  if (!start) return <CellText isMuted>–</CellText>;
  return <TimeRange {...{ start, end, timeZone }} variant="small" color="onSurfaceVariant" />;
}

function createSharedCells(record, project) {
  const { role, post, company } = getRecordNames(record, project);
  return {
    name: <PersonCell name={getPersonName(record)} />,
    day: <CellText isMuted>{record.day ? formatDay(record.day, 'short') : '–'}</CellText>,
    company: <CellText isMuted>{company}</CellText>,
    workplace: <CellText>{joinDetails(role, post) || '–'}</CellText>,
    source: record.source ? (
      <>
        <Icon name={SOURCE_ICONS[record.source]} size={16} />
        <CellText isMuted>{t(`common.sources.${record.source}`)}</CellText>
      </>
    ) : null,
  };
}

function createEntryCells(entry, timeZone) {
  const flags = listFlags(entry);
  const clockInFlag = flags.find((flag) => flag.column === 'clock_in');
  const clockOutFlag = flags.find((flag) => flag.column === 'clock_out');
  const isMissing = clockOutFlag && !entry.clock_out;
  return {
    planned: renderPlanned(entry.planned_start, entry.planned_end, timeZone),
    clockIn: (
      <CellText flag={clockInFlag}>{formatClockTime(entry.clock_in, entry, timeZone)}</CellText>
    ),
    clockOut: (
      <CellText flag={clockOutFlag}>
        {isMissing ? t('hours.missing') : formatClockTime(entry.clock_out, entry, timeZone)}
      </CellText>
    ),
    worked: <CellText isStrong>{formatWorkedMinutes(entry)}</CellText>,
    difference: (
      <CellText flag={entry.clock_out && (clockOutFlag ?? clockInFlag)} isMuted>
        {formatDifference(entry)}
      </CellText>
    ),
    status: (
      <>
        <Badge {...getEntryBadge(entry)} style={styles.badge} />
        {flags.length > 1 && (
          <Text variant="caption" color="onSurfaceVariant" style={styles.flagCount}>
            {t('hours.moreFlags', { count: flags.length - 1 })}
          </Text>
        )}
      </>
    ),
  };
}

function createEventCells(event, timeZone) {
  const badge = getEventBadge(event);
  const renderTime = (field) => (
    <CellText flag={field === getEventField(event) && badge} isMuted>
      {formatClockTime(event[field], event, timeZone)}
    </CellText>
  );
  return {
    clockIn: renderTime('clock_in'),
    clockOut: renderTime('clock_out'),
    status: <Badge {...badge} />,
  };
}

function createUnclockedCells(assignment, timeZone) {
  return {
    planned: renderPlanned(assignment.starts_at, assignment.ends_at, timeZone),
    status: <Badge {...getUnclockedBadge(assignment)} />,
  };
}

const CELL_CREATORS = {
  entry: createEntryCells,
  event: createEventCells,
  unclocked: createUnclockedCells,
};

/** Returns the content of each table column, by column name. */
export function createCells(type, record, project) {
  return {
    ...createSharedCells(record, project),
    ...CELL_CREATORS[type](record, project.timeZone),
  };
}

const styles = StyleSheet.create({ badge: { flexShrink: 1 }, flagCount: { flexShrink: 0 } });
