import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useFeedback } from '../../hooks/useFeedback';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { usePendingRecords } from '../../hooks/usePendingRecords';
import { useProjectSelection } from '../../hooks/useProject';
import { useRuntime } from '../../hooks/useRuntime';
import { t } from '../../i18n';

/** What the PIN unlocks for a kiosk account. */
export function KioskMenu({ pin, onChangePin }) {
  const { session, clockSync } = useRuntime();
  const { askConfirmation } = useFeedback();
  const { selectProject } = useProjectSelection();
  const projectCount = usePagedQuery('/projects').items.length;
  const pendingCount = usePendingRecords().length;
  const unsentMessage = t('kiosk.exit.unsent', { count: pendingCount });

  async function signOut() {
    const isConfirmed = await askConfirmation({
      title: t('kiosk.exit.signOutTitle'),
      message:
        pendingCount > 0
          ? `${unsentMessage} ${t('kiosk.exit.unsentKept')}`
          : t('kiosk.exit.signOutMessage'),
      confirmLabel: t('kiosk.exit.signOut'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await pin.removePin();
    await session.signOut();
  }

  return (
    <>
      {pendingCount > 0 ? (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          message={unsentMessage}
          actionLabel={t('kiosk.exit.syncNow')}
          onAction={clockSync.syncNow}
        />
      ) : (
        <Notice tone="success" message={t('kiosk.exit.allSent')} />
      )}
      <Card divided>
        <ListRow icon="dialpad" title={t('kiosk.exit.changePin')} onPress={onChangePin} />
        {projectCount > 1 && (
          <ListRow
            icon="tent"
            title={t('kiosk.exit.switchProject')}
            onPress={() => selectProject(null)}
          />
        )}
        <ListRow
          icon="logout"
          title={t('kiosk.exit.signOut')}
          titleColor="error"
          trailing={null}
          onPress={signOut}
        />
      </Card>
    </>
  );
}
