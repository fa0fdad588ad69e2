import { useEffect, useState } from 'react';
import { fetchAllPages } from '../../api/fetchAllPages';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { FilterBar, FilterChip } from '../../components/FilterBar';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PrintButton } from '../../components/PrintButton';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { maxFontScales, tones } from '../../constants/theme';
import { useProject } from '../../hooks/useProject';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { getSignInAppearance, listCompanyOptions, SIGN_IN_STATES } from './accountOptions';
import { createBadgeDocument } from './badgeDocument';
import { ProgressCard } from './ProgressCard';
import { useConfirmedAction } from './useConfirmedAction';

const MAIL_POLL_INTERVAL_MS = 3000;

/** Invitations and badges for everyone in the project, or in one company. */
export function OnboardingScreen({ navigation }) {
  const { project, projectId, companies, companyById } = useProject();
  const [companyId, setCompanyId] = useState(undefined);
  const query = useQuery(
    '/onboarding',
    { query: { project_id: projectId, company: companyId } },
    { topics: ['project'] },
  );
  const { refetch } = query;
  const hasQueuedMail = Boolean(query.data?.sign_in_counts.invitation_queued);

  useEffect(() => {
    if (!hasQueuedMail) return undefined;
    const timer = setInterval(refetch, MAIL_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasQueuedMail, refetch]);

  function renderContent(onboarding) {
    if (onboarding.person_count > 0) {
      const companyParams = companyId && { company: companyId };
      return (
        <>
          <Invitations
            onboarding={onboarding}
            companyId={companyId}
            onOpenState={(status) => navigation.push('Users', { status, ...companyParams })}
          />
          <Badges onboarding={onboarding} companyId={companyId} />
        </>
      );
    }
    if (companyId) {
      return (
        <NoMatchState
          filterLabels={[companyById.get(companyId)?.name]}
          onClear={() => setCompanyId(undefined)}
        />
      );
    }
    return (
      <EmptyState
        icon="account-multiple-plus-outline"
        title={t('users.emptyTitle')}
        message={t('users.onboarding.emptyMessage')}
      >
        <Button label={t('users.import.title')} onPress={() => navigation.navigate('UserImport')} />
      </EmptyState>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('users.onboarding.title')} subtitle={project.name} />}>
      {companies.length > 0 && (
        <FilterBar>
          <FilterChip
            label={t('users.filters.company')}
            options={listCompanyOptions(companies)}
            value={companyId}
            onChange={(value) => setCompanyId(value ?? undefined)}
          />
        </FilterBar>
      )}
      <QueryState query={query}>
        {(onboarding) => (
          <ScrollContent gap="sm" onRefresh={refetch}>
            {renderContent(onboarding)}
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}

/** A button that posts the project, the company and `fields` to `path`, after a confirmation. */
function BulkButton({ name, count, path, companyId, fields, ...buttonProps }) {
  const { projectId } = useProject();
  const { run, isPending } = useConfirmedAction(name, {
    values: { count },
    isDestructive: false,
    send: (api) =>
      api.post(path, { body: { project_id: projectId, company_id: companyId, ...fields } }),
  });
  if (count === 0) return null;
  return (
    <Button
      label={t(`users.actions.${name}.label`, { count })}
      isLoading={isPending}
      onPress={run}
      {...buttonProps}
    />
  );
}

function Invitations({ onboarding, companyId, onOpenState }) {
  const getCount = (state) => onboarding.sign_in_counts[state] ?? 0;
  const buttonProps = { path: '/invitations', companyId };

  function renderState(state) {
    const { icon, tone, label } = getSignInAppearance(state);
    return (
      <ListRow
        key={state}
        leading={<Icon name={icon} size={22} color={tones[tone].icon} />}
        title={label}
        trailing={
          <Row gap="xs">
            <Text variant="title" tabular maxFontSizeMultiplier={maxFontScales.control}>
              {getCount(state)}
            </Text>
            <Icon name="chevron-right" size={22} />
          </Row>
        }
        onPress={() => onOpenState(state)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('users.onboarding.invitations')} />
      {onboarding.is_mail_delayed && (
        <Notice
          tone="warning"
          title={t('users.onboarding.mailDelayed')}
          message={t('users.onboarding.mailDelayedMessage', {
            context: onboarding.mail_error && 'error',
            error: onboarding.mail_error,
          })}
        />
      )}
      <ProgressCard
        count={getCount('has_password')}
        totalCount={onboarding.person_count - getCount('badge_only')}
        label={t('users.onboarding.canSignIn')}
      >
        <BulkButton
          {...buttonProps}
          name="inviteAll"
          icon="email-fast-outline"
          count={getCount('not_invited') + getCount('invitation_failed')}
        />
        <BulkButton
          {...buttonProps}
          name="remindAll"
          mode="outlined"
          fields={{ is_reminder: true }}
          count={getCount('invited')}
        />
      </ProgressCard>
      <Card divided>{SIGN_IN_STATES.filter(getCount).map(renderState)}</Card>
    </>
  );
}

function Badges({ onboarding, companyId }) {
  const { project, companyById } = useProject();
  const { badge_count: badgeCount, missing_badge_count: missingCount } = onboarding;

  async function loadDocument(api) {
    const query = { project_id: project.id, company: companyId, active: true };
    const people = (await fetchAllPages(api, '/users', { query })).filter(
      (user) => user.badge_code && user.app_role !== 'kiosk',
    );
    // Each company's badges stay together, since they are handed out by company.
    const byCompany = [...companyById.values(), {}].flatMap(({ id, name }) =>
      people
        .filter((user) => user.company_id === id)
        .map((user) => ({ ...user, company_name: name })),
    );
    return createBadgeDocument(project.name, byCompany);
  }

  return (
    <>
      <SectionHeader title={t('users.onboarding.badges')} />
      <ProgressCard
        count={badgeCount}
        totalCount={badgeCount + missingCount}
        label={t('users.onboarding.haveBadge')}
      >
        <BulkButton
          name="generateAll"
          path="/badge-codes"
          companyId={companyId}
          mode="tonal"
          icon="qrcode-plus"
          count={missingCount}
        />
        {badgeCount > 0 && (
          <PrintButton
            label={t('users.onboarding.print', { count: badgeCount })}
            loadDocument={loadDocument}
          />
        )}
      </ProgressCard>
    </>
  );
}
