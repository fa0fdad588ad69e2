import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatDuration } from '../../utils/duration';
import { joinDetails } from '../../utils/joinDetails';
import { formatDay, formatDayRange, getWallTime } from '../../utils/projectTime';

export function RecentExports({ records }) {
  const { timeZone } = useProject();
  if (records.length === 0) return null;

  function renderRecord(record) {
    const { day, time } = getWallTime(record.exported_at, timeZone);
    const origin = joinDetails(record.exported_by_name, `${formatDay(day, 'dayMonth')} ${time}`);
    return (
      <ListRow
        key={record.id}
        icon="history"
        title={joinDetails(
          formatDayRange(record.first_day, record.last_day),
          t('payroll.rows', { count: record.row_count }),
          formatDuration(record.total_minutes),
        )}
        subtitle={`${origin}\n${record.company_names}`.trim()}
      />
    );
  }

  return (
    <Column>
      <SectionHeader title={t('payroll.recentExports')} />
      <Card divided>{records.map(renderRecord)}</Card>
    </Column>
  );
}
