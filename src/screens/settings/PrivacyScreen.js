import { useState } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OptionSheet } from '../../components/OptionSheet';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useFeedback } from '../../hooks/useFeedback';
import { useMutation } from '../../hooks/useMutation';
import { useQuery } from '../../hooks/useQuery';
import { usePermission, useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';

const RETENTION_OPTIONS = [7, 14, 30, 60, 90, 180, 365].map((count) => ({
  value: count,
  label: t('settings.privacy.days', { count }),
}));

const renderTopic = (name, icon, options) => (
  <ListRow
    icon={icon}
    title={t(`settings.privacy.topics.${name}.title`)}
    subtitle={t(`settings.privacy.topics.${name}.text`, options)}
  />
);

export function PrivacyScreen() {
  const organization = useUser().organization_name;
  const isAdmin = usePermission('users.manage');
  const query = useQuery('/organization');
  const dayCount = query.data?.photo_retention_days;

  return (
    <Screen header={<ScreenHeader isAccountWide title={t('settings.privacy.title')} />}>
      <ScrollContent gap="sm" onRefresh={query.refetch}>
        <SectionHeader title={t('settings.privacy.keptBy', { organization })} />
        <Card divided>
          {renderTopic('account', 'account-outline')}
          {renderTopic('hours', 'clock-outline')}
          {renderTopic(
            'photos',
            'camera-outline',
            dayCount && { context: 'days', count: dayCount },
          )}
          {isAdmin && dayCount && <RetentionRow dayCount={dayCount} />}
          {renderTopic('activity', 'history')}
        </Card>
        <SectionHeader title={t('settings.privacy.onDevice')} />
        <Card>{renderTopic('device', 'cellphone')}</Card>
        <SectionHeader title={t('settings.privacy.never')} />
        <Card>{renderTopic('tracking', 'map-marker-off-outline')}</Card>
        <Notice tone="primary" message={t('settings.privacy.rights', { organization })} />
      </ScrollContent>
    </Screen>
  );
}

function RetentionRow({ dayCount }) {
  const { askConfirmation, showSnackbar } = useFeedback();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate } = useMutation(
    (api, count) => api.patch('/organization', { body: { photo_retention_days: count } }),
    { onSuccess: (_result, count) => showSnackbar(t('settings.retention.saved', { count })) },
  );

  const confirmShortening = (count) =>
    askConfirmation({
      title: t('settings.retention.shortenTitle', { count }),
      message: t('settings.retention.shortenMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });

  async function changeRetention(count) {
    if (count >= dayCount || (await confirmShortening(count))) mutate(count);
  }

  return (
    <>
      <ListRow
        icon="delete-clock-outline"
        title={t('settings.retention.title')}
        subtitle={t('settings.privacy.days', { count: dayCount })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('settings.retention.title')}
          options={RETENTION_OPTIONS}
          value={dayCount}
          onChange={changeRetention}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
