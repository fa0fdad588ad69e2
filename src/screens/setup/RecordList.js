import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { StaleDataNotice } from '../../components/QueryState';
import { ScrollContent } from '../../components/Screen';
import { SectionList } from '../../components/SectionList';
import { useProject } from '../../hooks/useProject';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { useRestoreRecord } from './useRecordActions';

/** Returns the sections of a RecordList: the records in use, then the archived ones. */
export function splitArchived(recordById) {
  const records = [...recordById.values()];
  return [
    { items: records.filter((record) => !record.is_archived) },
    { title: t('setup.archivedSection'), items: records.filter((record) => record.is_archived) },
  ];
}

/**
 * Lists `sections`, each `{title, items}`, of one `kind` of record.
 * `describeRecord(record)` returns the props of its ListRow besides the name.
 */
export function RecordList({ kind, sections, describeRecord }) {
  const navigation = useNavigation();
  // The same cached read as useProject's, for its age and for refreshing.
  const projectQuery = useQuery('/projects/{id}', { path: { id: useProject().projectId } });
  const restoreRecord = useRestoreRecord(kind);

  function renderRecord(record) {
    const action = record.is_archived
      ? { trailing: <RestoreButton name={record.name} onPress={() => restoreRecord(record)} /> }
      : { onPress: () => navigation.navigate(kind.editorRoute, { [kind.idParam]: record.id }) };
    return <ListRow title={record.name} {...describeRecord(record)} {...action} />;
  }

  return (
    <>
      <StaleDataNotice query={projectQuery} />
      {sections.some(({ items }) => items.length > 0) ? (
        <SectionList query={projectQuery} sections={sections} renderItem={renderRecord} />
      ) : (
        <ScrollContent onRefresh={projectQuery.refetch}>
          <EmptyState
            icon={kind.icon}
            title={t(`setup.${kind.name}.emptyTitle`)}
            message={t(`setup.${kind.name}.emptyMessage`)}
          />
        </ScrollContent>
      )}
    </>
  );
}

export function AddRecordButton({ kind }) {
  const navigation = useNavigation();
  return (
    <Button
      icon="plus"
      label={t(`setup.${kind.name}.add`)}
      onPress={() => navigation.navigate(kind.editorRoute)}
      grow
    />
  );
}

function RestoreButton({ name, onPress }) {
  return (
    <Button
      mode="tonal"
      size="compact"
      label={t('setup.restore')}
      aria-label={t('setup.restoreRecord', { name })}
      onPress={onPress}
    />
  );
}
