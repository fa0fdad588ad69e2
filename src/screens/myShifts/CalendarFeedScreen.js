import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFeedback } from '../../hooks/useFeedback';
import { useMutation } from '../../hooks/useMutation';
import { useProject } from '../../hooks/useProject';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { formatDay, getDay } from '../../utils/projectTime';

const FEED_PATH = '/me/calendar-feed';

export function CalendarFeedScreen() {
  const query = useQuery(FEED_PATH);
  const { askConfirmation, showSnackbar } = useFeedback();
  // The server keeps only a hash, so the address exists here until the screen closes.
  const [url, setUrl] = useState(null);
  const creation = useMutation((api) => api.post(FEED_PATH), {
    onSuccess: (address) => setUrl(address.url),
  });
  const revocation = useMutation((api) => api.delete(FEED_PATH), {
    onSuccess() {
      setUrl(null);
      showSnackbar(t('myShifts.calendar.revoked'));
    },
  });

  async function confirmMutation(name, mutation) {
    const isConfirmed = await askConfirmation({
      title: t(`myShifts.calendar.${name}Title`),
      message: t('myShifts.calendar.stopsUpdating'),
      confirmLabel: t(`myShifts.calendar.${name}Confirm`),
      isDestructive: true,
    });
    if (isConfirmed) await mutation.mutate();
  }

  function renderStatus({ created_at: createdAt }) {
    if (!createdAt && !url) {
      return (
        <EmptyState
          icon="calendar-sync-outline"
          title={t('myShifts.calendar.emptyTitle')}
          message={t('myShifts.calendar.emptyMessage')}
        >
          <Button
            label={t('myShifts.calendar.create')}
            isLoading={creation.isPending}
            onPress={creation.mutate}
          />
        </EmptyState>
      );
    }
    return (
      <>
        {url ? <NewAddress url={url} /> : <ActiveNotice createdAt={createdAt} />}
        <Notice icon="lock-outline" message={t('myShifts.calendar.privacy')} />
        <Row wrap>
          <Button
            mode="outlined"
            label={t('myShifts.calendar.replace')}
            isLoading={creation.isPending}
            onPress={() => confirmMutation('replace', creation)}
            grow
          />
          <Button
            mode="outlined"
            label={t('myShifts.calendar.revoke')}
            isDestructive
            isLoading={revocation.isPending}
            onPress={() => confirmMutation('revoke', revocation)}
            grow
          />
        </Row>
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader isAccountWide title={t('myShifts.calendar.title')} />}>
      <QueryState query={query}>
        {(status) => (
          <ScrollContent onRefresh={query.refetch}>{renderStatus(status)}</ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}

function ActiveNotice({ createdAt }) {
  const day = formatDay(getDay(createdAt, useProject().timeZone), 'full');
  return (
    <Notice
      tone="success"
      title={t('myShifts.calendar.activeTitle', { day })}
      message={t('myShifts.calendar.activeMessage')}
    />
  );
}

function NewAddress({ url }) {
  const { clipboard } = useServices();
  const { showSnackbar } = useFeedback();

  async function copyAddress() {
    const isCopied = await clipboard.copyText(url);
    showSnackbar(t(isCopied ? 'myShifts.calendar.copied' : 'myShifts.calendar.notCopied'));
  }

  function openCalendarApp() {
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
      showSnackbar(t('myShifts.calendar.noCalendarApp')),
    );
  }

  return (
    <Card padded>
      <Text role="heading" aria-level={2} variant="title">
        {t('myShifts.calendar.addressTitle')}
      </Text>
      <Text selectable color="primaryText">
        {url}
      </Text>
      <Text variant="small" color="onSurfaceVariant">
        {t('myShifts.calendar.instructions')}
      </Text>
      <Button icon="content-copy" label={t('myShifts.calendar.copy')} onPress={copyAddress} />
      {Platform.OS === 'ios' && (
        <Button
          mode="tonal"
          icon="calendar-plus"
          label={t('myShifts.calendar.subscribe')}
          onPress={openCalendarApp}
        />
      )}
    </Card>
  );
}
