import { CardSegment } from '../../components/Card';
import { Column } from '../../components/Layout';
import { PersonCell } from '../../components/PersonCell';
import { TableHeader, TableRow } from '../../components/Table';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { joinDetails } from '../../utils/joinDetails';
import { formatTime } from '../../utils/projectTime';
import { ActionBadge } from './ActionBadge';
import { ChangeLines } from './ChangeLines';
import { formatEntity, formatSubject, listChanges } from './describeEntry';

const COLUMNS = [
  { name: 'time', label: t('audit.columns.time'), style: { width: 48 } },
  { name: 'actor', label: t('audit.columns.actor'), style: { flex: 2 } },
  { name: 'action', label: t('audit.action'), style: { width: 96 } },
  { name: 'record', label: t('audit.record'), style: { flex: 4 } },
  { name: 'changes', label: t('audit.columns.changes'), style: { flex: 5 } },
];

export function AuditTableHeader() {
  return <TableHeader columns={COLUMNS} />;
}

export function AuditTableRow({ entry, timeZone, isLast, onPress }) {
  const lines = listChanges(entry, timeZone);
  const subject = formatSubject(entry);
  const cells = {
    time: (
      <Text color="onSurfaceVariant" tabular>
        {formatTime(entry.at, timeZone)}
      </Text>
    ),
    actor: <PersonCell name={entry.actor_name} />,
    action: <ActionBadge action={entry.action} />,
    record: (
      <Text color="onSurfaceVariant">
        <Text>{formatEntity(entry.entity)}</Text>
        {subject && ` · ${subject}`}
      </Text>
    ),
    changes:
      entry.action === 'update' ? (
        <Column grow>
          <ChangeLines lines={lines} maxTextLines={3} isPlain />
        </Column>
      ) : (
        <Text variant="small" color="onSurfaceVariant" numberOfLines={2}>
          {joinDetails(...lines.map((line) => t('common.labelledValue', line)))}
        </Text>
      ),
  };
  return (
    <CardSegment isLast={isLast}>
      <TableRow columns={COLUMNS} cells={cells} onPress={onPress} />
    </CardSegment>
  );
}
