import { useEffect, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useRoster } from '../../hooks/useRoster';
import { useRuntime } from '../../hooks/useRuntime';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import { BadgeCamera } from './BadgeCamera';
import { KioskExitSheet } from './KioskExitSheet';
import { KioskHeader } from './KioskHeader';
import { KioskResult } from './KioskResult';
import { KioskSearch } from './KioskSearch';
import { KioskSetup } from './KioskSetup';
import { useBadgeCamera } from './useBadgeCamera';
import { useDeviceLock } from './useDeviceLock';
import { useKioskClock } from './useKioskClock';
import { useKioskPin } from './useKioskPin';

export function KioskScreen() {
  const { clockSync } = useRuntime();
  const isKioskAccount = useUser().app_role === 'kiosk';
  const pin = useKioskPin();
  useDeviceLock();

  // The first heartbeat lists the device under Devices without waiting for the sync timer.
  useEffect(() => {
    clockSync.syncNow();
  }, [clockSync]);

  if (!pin.status) return <Screen header={<KioskHeader />} />;
  if (isKioskAccount && !pin.status.isSet) {
    return (
      <Screen background="surface" header={<KioskHeader />}>
        <KioskSetup message={t('kiosk.start.accountMessage')} onPinChosen={pin.setPin} />
      </Screen>
    );
  }
  return <RunningKiosk pin={pin} />;
}

function RunningKiosk({ pin }) {
  const roster = useRoster();
  const clock = useKioskClock(roster);
  const camera = useBadgeCamera();
  const [isExitOpen, setIsExitOpen] = useState(false);

  function renderSearch(directory) {
    if (directory.people.length === 0) {
      return (
        <EmptyState
          icon="account-off-outline"
          title={t('kiosk.emptyTitle')}
          message={t('kiosk.emptyMessage')}
        />
      );
    }
    return (
      <KioskSearch directory={directory} clock={clock} camera={camera} isActive={!isExitOpen} />
    );
  }

  // A browser gives the focus back to the button that opened a sheet, where a scanner's Enter
  // would press it again. So that button does not exist while the sheet is open.
  const header = <KioskHeader onExit={isExitOpen ? undefined : () => setIsExitOpen(true)} />;

  return (
    <Screen header={header}>
      {camera.isOpen && roster.data && <BadgeCamera camera={camera} onScan={clock.scanBadge} />}
      {clock.result ? (
        <KioskResult
          clock={clock}
          hasCameraAbove={camera.isOpen}
          shiftById={roster.data?.shiftById}
        />
      ) : (
        <QueryState query={roster}>{renderSearch}</QueryState>
      )}
      {isExitOpen && <KioskExitSheet pin={pin} onClose={() => setIsExitOpen(false)} />}
    </Screen>
  );
}
