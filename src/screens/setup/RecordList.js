import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { StaleDataNotice } from '../../components/QueryState';
import { SectionHeader } from '../../components/SectionHeader';
import { VirtualList } from '../../components/VirtualList';
import { spacing } from '../../constants/theme';
import { useProject } from '../../hooks/useProject';
import { useQuery } from '../../hooks/useQuery';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { t } from '../../i18n';
import { useRestoreRecord } from './useRecordActions';

/** Returns the sections of a RecordList: the records in use, then the archived ones. */
export function splitArchived(recordById) {
  const records = [...recordById.values()];
  return [
    { records: records.filter((record) => !record.is_archived) },
    { title: t('setup.archivedSection'), records: records.filter((record) => record.is_archived) },
  ];
}

function listRows(sections) {
  return sections.flatMap(({ title, records }) => {
    const rows = records.map((record, index) => ({
      id: record.id,
      record,
      isFirst: index === 0,
      isLast: index === records.length - 1,
    }));
    return title && rows.length > 0 ? [{ id: title, title }, ...rows] : rows;
  });
}

/**
 * Lists `sections`, each `{title, records}`, of one `kind` of record.
 * `describeRecord(record)` returns the props of its ListRow besides the name.
 */
export function RecordList({ kind, sections, describeRecord }) {
  const navigation = useNavigation();
  // The same cached read as useProject's, for its age and for refreshing.
  const projectQuery = useQuery('/projects/{id}', { path: { id: useProject().projectId } });
  const refreshControl = useRefreshControl(projectQuery.refetch);
  const restoreRecord = useRestoreRecord(kind);

  function renderRow({ item: { record, title, isFirst, isLast } }) {
    if (!record) return <SectionHeader title={title} style={styles.section} />;
    const action = record.is_archived
      ? { trailing: <RestoreButton name={record.name} onPress={() => restoreRecord(record)} /> }
      : { onPress: () => navigation.navigate(kind.editorRoute, { [kind.idParam]: record.id }) };
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <ListRow title={record.name} {...describeRecord(record)} {...action} />
      </CardSegment>
    );
  }

  return (
    <>
      <StaleDataNotice query={projectQuery} />
      <VirtualList
        data={listRows(sections)}
        keyExtractor={(row) => row.id}
        getItemType={(row) => (row.record ? 'record' : 'section')}
        renderItem={renderRow}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            icon={kind.icon}
            title={t(`setup.${kind.name}.emptyTitle`)}
            message={t(`setup.${kind.name}.emptyMessage`)}
          />
        }
      />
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

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  section: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
