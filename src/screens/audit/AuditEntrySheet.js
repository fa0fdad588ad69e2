import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useProject } from '../../hooks/useProject';
import { usePermission } from '../../hooks/useUser';
import { t } from '../../i18n';
import { joinDetails } from '../../utils/joinDetails';
import { formatDay, formatZoneName, getWallTime } from '../../utils/projectTime';
import { ActionBadge } from './ActionBadge';
import { ChangeLines } from './ChangeLines';
import { formatEntity, formatSubject, listChanges } from './describeEntry';

/** Shows every field of one entry in full. */
export function AuditEntrySheet({ entry, onShowHistory, onClose }) {
  const navigation = useNavigation();
  const { timeZone } = useProject();
  const canOpenEntry = usePermission('hours.view') && entry.entity === 'time_entry';
  const { day, time } = getWallTime(entry.at, timeZone);

  function openTimeEntry() {
    onClose();
    navigation.navigate('TimeEntry', { entryId: entry.entity_id });
  }

  return (
    <Sheet
      title={formatEntity(entry.entity)}
      subtitle={formatSubject(entry)}
      badge={<ActionBadge action={entry.action} />}
      onClose={onClose}
    >
      <Row gap="md">
        <Avatar name={entry.actor_name} />
        <Column gap="none" grow>
          <Text variant="denseTitle">{entry.actor_name}</Text>
          <Text variant="small" color="onSurfaceVariant" tabular>
            {joinDetails(formatDay(day, 'full'), time, formatZoneName(timeZone))}
          </Text>
        </Column>
      </Row>
      <ChangeLines lines={listChanges(entry, timeZone)} />
      <Card divided>
        <ListRow icon="history" title={t('audit.showHistory')} onPress={onShowHistory} />
        {canOpenEntry && (
          <ListRow icon="clipboard-clock" title={t('audit.openEntry')} onPress={openTimeEntry} />
        )}
      </Card>
    </Sheet>
  );
}
