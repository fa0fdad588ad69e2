import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { radii, sizes, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useIsKioskMode } from '../../hooks/useIsKioskMode';
import { usePendingRecords } from '../../hooks/usePendingRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { isSyncFailing } from '../../services/clockSync';

// Leaves the screen's title and back button free.
const HEADER_HEIGHT = 64;

/** Appears above every screen after three failed retries, until a sync succeeds or it is closed. */
export function SyncFailureBanner() {
  return useStore(useRuntime().clockSync.store, isSyncFailing) ? <Banner /> : null;
}

function Banner() {
  const navigation = useNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isKioskMode = useIsKioskMode();
  const count = usePendingRecords().length;
  const [isClosed, setIsClosed] = useState(false);
  if (isClosed || count === 0) return null;

  function openSyncStatus() {
    setIsClosed(true);
    navigation.navigate('SyncStatus');
  }

  return (
    <View style={[styles.position, { top: insets.top + HEADER_HEIGHT }]}>
      <Row
        gap="none"
        style={[
          styles.banner,
          { backgroundColor: colors.errorContainer, borderColor: colors.error },
        ]}
      >
        <Notice
          tone="error"
          icon="cloud-alert-outline"
          title={t('clock.sync.failingTitle')}
          message={t('clock.sync.failingMessage', { count })}
          actionLabel={isKioskMode ? undefined : t('clock.sync.view')}
          onAction={openSyncStatus}
          style={styles.notice}
        />
        <IconButton
          icon="close"
          color="onErrorContainer"
          label={t('clock.sync.hideBanner')}
          onPress={() => setIsClosed(true)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: { width: '100%', maxWidth: sizes.sheetWidth, borderWidth: 1, borderRadius: radii.card },
  notice: { flex: 1, paddingRight: spacing.xs, borderRadius: radii.card },
});
