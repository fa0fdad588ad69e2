import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { QueryState } from '../../../components/QueryState';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { spacing } from '../../../constants/theme';
import { useFeedback } from '../../../hooks/useFeedback';
import { useMutation } from '../../../hooks/useMutation';
import { useQuery } from '../../../hooks/useQuery';
import { t } from '../../../i18n';
import { ScreenHeader } from '../../../navigation/ScreenHeader';
import { formatDay } from '../../../utils/projectTime';
import { AssignmentList } from './AssignmentList';
import { ProposalSummary } from './ProposalSummary';
import { PROPOSAL_TIMEOUT_MS } from './requestTimeout';
import { VacancyList } from './VacancyList';

/** Params: `proposalId`. */
export function ProposalScreen({ navigation, route }) {
  const { showSnackbar } = useFeedback();
  const path = { id: route.params.proposalId };
  const query = useQuery('/staffing-proposals/{id}', { path });
  const proposal = query.data;
  const openBoard = () => navigation.popTo('Home', { screen: 'Planning' });

  const { mutate, isPending, errorMessage } = useMutation(
    (api) => api.post('/staffing-proposals/{id}/apply', { path, timeoutMs: PROPOSAL_TIMEOUT_MS }),
    {
      showsErrorSnackbar: false,
      onSuccess({ assignment_count: count, skipped_count: skippedCount }) {
        if (skippedCount > 0) return;
        showSnackbar(t('proposals.preview.applied', { count }));
        if (navigation.isFocused()) openBoard();
      },
    },
  );

  function renderFooter() {
    const count = proposal.assignment_count;
    if (proposal.applied_at || count === 0) {
      return <Button mode="tonal" label={t('common.done')} onPress={openBoard} grow />;
    }
    const label = t('proposals.preview.apply', { count });
    return <Button label={label} isLoading={isPending} onPress={mutate} grow />;
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('proposals.preview.title')}
          subtitle={proposal && formatScope(proposal)}
        />
      }
      footer={proposal && renderFooter()}
      errorMessage={!proposal?.applied_at && errorMessage}
    >
      <QueryState query={query}>
        {() => <ProposalContent key={proposal.applied_at} proposal={proposal} />}
      </QueryState>
    </Screen>
  );
}

function formatScope({ day }) {
  return day ? formatDay(day, 'long') : t('proposals.scopes.project');
}

function ProposalContent({ proposal }) {
  const isApplied = Boolean(proposal.applied_at);
  const listedCount = isApplied ? proposal.skipped_count : proposal.assignment_count;
  const [view, setView] = useState(listedCount > 0 ? 'assignments' : 'vacancies');

  if (proposal.assignment_count + proposal.empty_count + proposal.skipped_count === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="check-all"
          tone="success"
          title={t('proposals.preview.nothingTitle')}
          message={t('proposals.preview.nothingMessage')}
        />
      </ScrollContent>
    );
  }

  const header = (
    <Column gap="md" style={styles.header}>
      <ProposalSummary proposal={proposal} />
      <SegmentedControl
        label={t('proposals.preview.show')}
        options={[
          {
            value: 'assignments',
            label: t(isApplied ? 'proposals.preview.skipped' : 'proposals.preview.proposed'),
          },
          { value: 'vacancies', label: t('proposals.preview.stillEmpty') },
        ]}
        value={view}
        onChange={setView}
      />
    </Column>
  );
  const List = view === 'assignments' ? AssignmentList : VacancyList;
  return <List proposal={proposal} header={header} />;
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.xs } });
