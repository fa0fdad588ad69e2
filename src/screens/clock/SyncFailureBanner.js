import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { radii, sizes, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useIsKioskMode } from '../../hooks/useIsKioskMode';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../i18n';
import { SyncFailureNotice } from './SyncFailureNotice';
import { useIsSyncFailing } from './useIsSyncFailing';

// Leaves the screen's title and back button free.
const HEADER_HEIGHT = { regular: 64, largeText: 88 };

/**
 * Appears above every screen after three failed retries, until a sync succeeds or it is closed. A
 * kiosk shows a SyncFailureNotice instead, because nobody is there to uncover its search field.
 */
export function SyncFailureBanner() {
  const isKioskMode = useIsKioskMode();
  return useIsSyncFailing() && !isKioskMode ? <Banner /> : null;
}

function Banner() {
  const navigation = useNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const headerHeight = HEADER_HEIGHT[isLargeText ? 'largeText' : 'regular'];
  const [isClosed, setIsClosed] = useState(false);
  if (isClosed) return null;

  function openSyncStatus() {
    setIsClosed(true);
    navigation.navigate('SyncStatus');
  }

  return (
    <View style={[styles.position, { top: insets.top + headerHeight }]}>
      <Row
        gap="none"
        style={[
          styles.banner,
          { backgroundColor: colors.errorContainer, borderColor: colors.error },
        ]}
      >
        <SyncFailureNotice
          hasMessage={!isLargeText}
          actionLabel={t('clock.sync.view')}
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
