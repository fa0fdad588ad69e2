import { useMemo, useState } from 'react';
import { PrintButton } from '../../../components/PrintButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useFetchTime } from '../../../hooks/useFetchTime';
import { useNow } from '../../../hooks/useNow';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { ScreenHeader } from '../../../navigation/ScreenHeader';
import { formatAge } from '../../../utils/duration';
import { formatTime } from '../../../utils/projectTime';
import { createRollCallDocument } from './rollCallDocument';
import { RollCallList } from './RollCallList';
import { groupPeople } from './rollCallRows';
import { RollCallSummary } from './RollCallSummary';
import { useRollCall } from './useRollCall';
import { useRollCallTicks } from './useRollCallTicks';

export function RollCallScreen() {
  const projectValue = useProject();
  const now = useNow();
  const { query, people, unnamedCount } = useRollCall();
  const ticks = useRollCallTicks(now);
  const [grouping, setGrouping] = useState('post');
  const groups = useMemo(
    () => groupPeople(people, grouping, projectValue),
    [people, grouping, projectValue],
  );
  const fetchedAt = useFetchTime(query);

  const loadDocument = () =>
    createRollCallDocument(
      {
        groups,
        grouping,
        safeIds: ticks.safeIds,
        totalCount: people.length + unnamedCount,
        fetchedAt,
      },
      projectValue,
    );
  const subtitle =
    fetchedAt &&
    t('onSite.rollCall.asOf', {
      time: formatTime(fetchedAt, projectValue.timeZone),
      age: formatAge(fetchedAt, now),
    });
  const header = (
    <ScreenHeader title={t('onSite.rollCall.title')} subtitle={subtitle}>
      <PrintButton
        isIconOnly
        label={t('onSite.rollCall.print')}
        isDisabled={people.length === 0}
        loadDocument={loadDocument}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <QueryState query={query}>
        {() => (
          <RollCallList
            groups={groups}
            grouping={grouping}
            ticks={ticks}
            summary={
              <RollCallSummary
                people={people}
                unnamedCount={unnamedCount}
                ticks={ticks}
                now={now}
              />
            }
            onChangeGrouping={setGrouping}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
