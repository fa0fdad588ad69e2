import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionList } from '../../components/SectionList';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { formatZoneName } from '../../utils/projectTime';
import { OpenShiftRow } from './OpenShiftRow';
import { getEligibility, useOpenShifts } from './useOpenShifts';

const SECTION_NAMES = ['requested', 'eligible', 'ineligible'];

function createSections(openShifts) {
  return SECTION_NAMES.map((name) => ({
    title: t(`openShifts.sections.${name}`),
    items: openShifts.filter((openShift) => getEligibility(openShift) === name),
  }));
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
      <SectionList
        query={query}
        sections={createSections(query.items)}
        renderItem={(openShift) => <OpenShiftRow key={openShift.id} openShift={openShift} />}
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
