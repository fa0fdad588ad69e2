import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { formatZoneName } from '../../utils/projectTime';
import { createSectionRows, ListSectionHeader } from './ListParts';
import { OpenShiftRow } from './OpenShiftRow';
import { getEligibility, useOpenShifts } from './useOpenShifts';

const SECTION_NAMES = ['requested', 'eligible', 'ineligible'];

function renderRow({ item: row }) {
  if (row.type === 'header')
    return <ListSectionHeader title={t(`openShifts.sections.${row.id}`)} />;
  return (
    <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
      <OpenShiftRow key={row.id} openShift={row.item} />
    </CardSegment>
  );
}

export function OpenShiftsScreen({ navigation }) {
  const { timeZone } = useProject();
  const query = useOpenShifts();

  function renderList() {
    if (query.items.length === 0) {
      return (
        <ScrollContent onRefresh={query.refetch}>
          <EmptyState
            icon="hand-back-right-outline"
            title={t('openShifts.emptyTitle')}
            message={t('openShifts.emptyMessage')}
          >
            <Button mode="tonal" label={t('openShifts.goBack')} onPress={navigation.goBack} />
          </EmptyState>
        </ScrollContent>
      );
    }
    return (
      <PagedList
        query={query}
        data={createSectionRows(query.items, SECTION_NAMES, getEligibility)}
        getItemType={(row) => row.type}
        renderItem={renderRow}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('openShifts.title')} subtitle={formatZoneName(timeZone)} />}
    >
      <QueryState query={query}>{renderList}</QueryState>
    </Screen>
  );
}
