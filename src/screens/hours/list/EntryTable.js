import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { TimeRange } from '../../../components/TimeRange';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing, tones } from '../../../constants/theme';
import { useProject } from '../../../hooks/useProject';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { countMinutes, formatDuration } from '../../../utils/duration';
import { joinDetails } from '../../../utils/joinDetails';
import { countDaysBetween, formatDay, getWallTime } from '../../../utils/projectTime';
import { getEntryBadge, isLocked, listFlags } from '../flags';
import { formatWorkedMinutes, getRecordNames } from '../formatting';
import { SelectionCheckbox } from './SelectionCheckbox';

const SOURCE_ICONS = {
  self: 'cellphone',
  kiosk: 'tablet-cellphone',
  lead: 'account-check-outline',
  manual: 'pencil-outline',
};

const COLUMNS = [
  { name: 'name', style: { flex: 1.25 } },
  { name: 'day', style: { width: 52 } },
  { name: 'company', style: { flex: 0.8 }, minimumWindowWidth: 1100 },
  { name: 'workplace', style: { flex: 1.2 } },
  { name: 'planned', style: { width: 104 }, minimumWindowWidth: 1000 },
  { name: 'clockIn', style: { width: 64 } },
  { name: 'clockOut', style: { width: 68 } },
  { name: 'worked', style: { width: 68, justifyContent: 'flex-end' } },
  {
    name: 'difference',
    style: { width: 76, justifyContent: 'flex-end' },
    minimumWindowWidth: 1280,
  },
  { name: 'source', style: { width: 124, paddingLeft: spacing.sm }, minimumWindowWidth: 1400 },
  { name: 'status', style: { width: 172 } },
];

function useColumns(showsDay) {
  const { width } = useWindowDimensions();
  return COLUMNS.filter(
    ({ name, minimumWindowWidth = 0 }) =>
      width >= minimumWindowWidth && (showsDay || name !== 'day'),
  );
}

function formatDifference(entry) {
  if (!entry.clock_out || !entry.planned_start) return '–';
  const difference = entry.worked_minutes - countMinutes(entry.planned_start, entry.planned_end);
  const minutes = Math.abs(difference);
  const sign = ['−', '', '+'][Math.sign(difference) + 1];
  return sign + (minutes < 60 ? t('common.minutes', { minutes }) : formatDuration(minutes));
}

function formatClockTime(instant, entry, timeZone) {
  const { day, time } = getWallTime(instant, timeZone);
  const dayOffset = countDaysBetween(entry.day, day);
  if (dayOffset === 0) return time;
  return `${time} ${dayOffset > 0 ? '+' : '−'}${Math.abs(dayOffset)}`;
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

function createCells(entry, project) {
  const { timeZone } = project;
  const { role, post, company } = getRecordNames(entry, project);
  const flags = listFlags(entry);
  const clockInFlag = flags.find((flag) => flag.column === 'clock_in');
  const clockOutFlag = flags.find((flag) => flag.column === 'clock_out');
  const absentClockOut = clockOutFlag ? t('hours.missing') : '–';
  return {
    name: (
      <>
        <Avatar name={entry.display_name} size={28} />
        <Text weight="semibold" numberOfLines={1}>
          {entry.display_name}
        </Text>
      </>
    ),
    day: <CellText isMuted>{formatDay(entry.day, 'short')}</CellText>,
    company: <CellText isMuted>{company}</CellText>,
    workplace: <CellText>{joinDetails(role, post) || '–'}</CellText>,
    planned: entry.planned_start ? (
      <TimeRange
        start={entry.planned_start}
        end={entry.planned_end}
        timeZone={timeZone}
        variant="small"
        color="onSurfaceVariant"
      />
    ) : (
      <CellText isMuted>–</CellText>
    ),
    clockIn: (
      <CellText flag={clockInFlag}>{formatClockTime(entry.clock_in, entry, timeZone)}</CellText>
    ),
    clockOut: (
      <CellText flag={clockOutFlag}>
        {entry.clock_out ? formatClockTime(entry.clock_out, entry, timeZone) : absentClockOut}
      </CellText>
    ),
    worked: <CellText isStrong>{formatWorkedMinutes(entry)}</CellText>,
    difference: (
      <CellText flag={entry.clock_out && (clockOutFlag ?? clockInFlag)} isMuted>
        {formatDifference(entry)}
      </CellText>
    ),
    source: (
      <>
        <Icon name={SOURCE_ICONS[entry.source]} size={16} />
        <CellText isMuted>{t(`common.sources.${entry.source}`)}</CellText>
      </>
    ),
    status: <Badge {...getEntryBadge(entry)} style={styles.badge} />,
  };
}

export function EntryTableHeader({ showsDay, selection }) {
  const columns = useColumns(showsDay);
  return (
    <Row gap="none">
      {selection?.readyCount > 0 ? (
        <SelectionCheckbox
          label={t('hours.selectAllReady')}
          isChecked={selection.hasAllReady}
          onPress={selection.toggleAll}
        />
      ) : (
        <View style={selection ? styles.checkboxSpace : styles.inset} />
      )}
      <View style={styles.cells}>
        {columns.map(({ name, style }) => (
          <Row key={name} style={style}>
            <Text variant="caption" weight="semibold" color="onSurfaceVariant" numberOfLines={1}>
              {t(`hours.columns.${name}`)}
            </Text>
          </Row>
        ))}
        <View style={styles.actionIcon} />
      </View>
    </Row>
  );
}

export function EntryTableRow({ entry, showsDay, selection }) {
  const navigation = useNavigation();
  const columns = useColumns(showsDay);
  const cells = createCells(entry, useProject());
  const isEditable = usePermission('hours.correct') && !isLocked(entry);
  return (
    <Row gap="none">
      {selection && ['exception', 'ready'].includes(entry.section) ? (
        <SelectionCheckbox
          label={t('hours.select', { name: entry.display_name })}
          isChecked={selection.isSelected(entry)}
          onPress={() => selection.toggleEntry(entry)}
        />
      ) : (
        <View style={selection ? styles.checkboxSpace : styles.inset} />
      )}
      <Touchable
        onPress={() => navigation.navigate('TimeEntry', { entryId: entry.id })}
        style={styles.cells}
      >
        {columns.map(({ name, style }) => (
          <Row key={name} style={style}>
            {cells[name]}
          </Row>
        ))}
        <Icon name={isEditable ? 'pencil-outline' : 'chevron-right'} style={styles.actionIcon} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 45,
    paddingRight: spacing.row,
  },
  checkboxSpace: { width: sizes.touchTarget },
  inset: { width: spacing.row },
  badge: { flexShrink: 1 },
  actionIcon: { width: 20 },
});
