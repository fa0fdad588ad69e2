import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { CardSegment } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { SectionHeader } from '../../components/SectionHeader';
import { TableSectionRow } from '../../components/Table';
import { spacing } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatDay, getDay } from '../../utils/projectTime';
import { AuditEntryCard } from './AuditEntryCard';
import { AuditTableHeader, AuditTableRow } from './AuditTable';

/** Returns a row for each entry, with a heading row before each day's entries. */
function createRows(entries, timeZone) {
  const days = entries.map((entry) => getDay(entry.at, timeZone));
  return entries.flatMap((entry, index) => {
    const day = days[index];
    const isFirst = day !== days[index - 1];
    const row = { id: entry.id, entry, isFirst, isLast: day !== days[index + 1] };
    return isFirst ? [{ id: day, day }, row] : [row];
  });
}

function formatDayHeading(day, today) {
  if (day === today) return t('audit.todayHeading', { day: formatDay(day) });
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'full');
}

/** Shows the entries of `query` by day: as cards, or as a table in a wide window. */
export function AuditList({ query, today, onOpenEntry }) {
  const { timeZone } = useProject();
  const isWide = useIsWide();
  const rows = useMemo(() => createRows(query.items, timeZone), [query.items, timeZone]);

  function renderRow({ item: { day, entry, isFirst, isLast }, index }) {
    if (day && isWide) {
      return (
        <CardSegment>
          <TableSectionRow title={formatDayHeading(day, today)} />
        </CardSegment>
      );
    }
    if (day) {
      return (
        <SectionHeader
          title={formatDayHeading(day, today)}
          style={[styles.dayHeader, index > 0 && styles.laterDayHeader]}
        >
          {index === 0 && <Badge isPlain icon="lock-outline" label={t('audit.readOnly')} />}
        </SectionHeader>
      );
    }
    const entryProps = { entry, timeZone, onPress: () => onOpenEntry(entry) };
    return isWide ? (
      <AuditTableRow {...entryProps} isLast={index === rows.length - 1} />
    ) : (
      <AuditEntryCard {...entryProps} isFirst={isFirst} isLast={isLast} />
    );
  }

  return (
    <>
      {isWide && <AuditTableHeader />}
      <PagedList
        query={query}
        data={rows}
        renderItem={renderRow}
        getItemType={({ entry }) => entry?.action ?? 'day'}
      />
    </>
  );
}

const styles = StyleSheet.create({
  dayHeader: { paddingBottom: spacing.sm },
  laterDayHeader: { paddingTop: spacing.lg },
});
