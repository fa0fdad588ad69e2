import { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/theme';
import { useRoster } from '../../hooks/useRoster';
import { useRuntime, useServices } from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { BadgeCamera } from './BadgeCamera';
import { KioskExitSheet } from './KioskExitSheet';
import { KioskHeader } from './KioskHeader';
import { KioskResult } from './KioskResult';
import { KioskSearch } from './KioskSearch';
import { useBadgeCamera } from './useBadgeCamera';
import { useKioskClock } from './useKioskClock';
import { useKioskPin } from './useKioskPin';

/** Keeps the screen on, and keeps Android's back button from closing the app. */
function useDeviceLock() {
  const { keepAwake } = useServices();
  useEffect(() => {
    const releaseLock = keepAwake.acquireLock();
    const subscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => true)
        : null;
    return () => {
      releaseLock();
      subscription?.remove();
    };
  }, [keepAwake]);
}

export function KioskScreen() {
  const roster = useRoster();
  const clock = useKioskClock(roster);
  const pin = useKioskPin();
  const camera = useBadgeCamera();
  const [sheetPurpose, setSheetPurpose] = useState(null);
  const { clockSync } = useRuntime();
  useDeviceLock();

  // The first heartbeat lists the device under Devices without waiting for the sync timer.
  useEffect(() => {
    clockSync.syncNow();
  }, [clockSync]);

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
      <KioskSearch directory={directory} clock={clock} camera={camera} isActive={!sheetPurpose} />
    );
  }

  return (
    <Screen header={<KioskHeader onExit={() => pin.status && setSheetPurpose('exit')} />}>
      {camera.isOpen && roster.data && <BadgeCamera camera={camera} onScan={clock.scanBadge} />}
      {pin.status?.isSet === false && !clock.result && (
        <Notice
          tone="warning"
          icon="lock-open-variant-outline"
          message={t('kiosk.pin.missing')}
          actionLabel={t('kiosk.pin.set')}
          onAction={() => setSheetPurpose('setPin')}
          style={styles.notice}
        />
      )}
      {clock.result ? (
        <KioskResult
          clock={clock}
          hasCameraAbove={camera.isOpen}
          shiftById={roster.data?.shiftById}
        />
      ) : (
        <QueryState query={roster}>{renderSearch}</QueryState>
      )}
      {sheetPurpose && (
        <KioskExitSheet pin={pin} purpose={sheetPurpose} onClose={() => setSheetPurpose(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
