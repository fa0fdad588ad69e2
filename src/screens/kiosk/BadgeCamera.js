import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { radii, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { usePreference } from '../../hooks/usePreference';
import { useServices } from '../../hooks/useRuntime';
import { t } from '../../i18n';

const OUT_OF_VIEW_AFTER_MS = 3000;
const WINDOW_HEIGHT_FRACTION = 0.24;

/** The viewfinder. It calls `onScan(code)` once for as long as a badge stays in view. */
export function BadgeCamera({ camera, onScan }) {
  const { ScannerView } = useServices().scanner;
  const colors = useColors();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const [facing, setFacing] = usePreference('kioskCameraFacing', 'front');
  const lastSeenByCodeRef = useRef(new Map());

  function handleFrame(code) {
    const lastSeenAt = lastSeenByCodeRef.current.get(code) ?? 0;
    lastSeenByCodeRef.current.set(code, Date.now());
    if (Math.abs(Date.now() - lastSeenAt) > OUT_OF_VIEW_AFTER_MS) onScan(code);
  }

  return (
    <View style={[styles.panel, { height, backgroundColor: colors.surfaceVariant }]}>
      <ScannerView facing={facing} onScan={handleFrame} onError={camera.reportUnavailable} />
      <View style={[styles.target, { borderColor: colors.primary }]} />
      <Column style={styles.controls}>
        <IconButton
          icon="close"
          label={t('kiosk.camera.close')}
          onPress={camera.closeCamera}
          isTonal
        />
        <IconButton
          icon="camera-flip-outline"
          label={t('kiosk.camera.flip')}
          onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
          isTonal
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.screen,
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  target: { height: '76%', aspectRatio: 1, borderWidth: 3, borderRadius: radii.card },
  controls: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
