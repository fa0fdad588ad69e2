import { Image } from 'expo-image';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { radii } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useServices } from '../../hooks/useRuntime';
import { t } from '../../i18n';

/** Takes the optional clock photo. `onChange` gets its temporary URI, or null to remove `photoUri`. */
export function PhotoSheet({ photoUri, onChange, onClose }) {
  const { photos } = useServices();
  const colors = useColors();
  const viewfinderRef = useRef(null);
  // One of: asking, starting, ready, capturing, unavailable.
  const [cameraState, setCameraState] = useState('asking');
  const [facing, setFacing] = useState('front');
  const [previewUri, setPreviewUri] = useState(photoUri);
  const markReady = useCallback(() => setCameraState('ready'), []);
  const markUnavailable = useCallback(() => setCameraState('unavailable'), []);

  useEffect(() => {
    photos
      .requestPermission()
      .then((isGranted) => setCameraState(isGranted ? 'starting' : 'unavailable'), markUnavailable);
  }, [photos, markUnavailable]);

  async function capturePhoto() {
    setCameraState('capturing');
    try {
      setPreviewUri(await viewfinderRef.current.capturePhoto());
      setCameraState('starting');
    } catch {
      markUnavailable();
    }
  }

  function closeWithPhoto(uri) {
    onClose();
    onChange(uri);
  }

  if (cameraState === 'unavailable') return <CameraUnavailableSheet onClose={onClose} />;

  const isKeptPhoto = previewUri !== null && previewUri === photoUri;
  const flipButton = (
    <IconButton
      icon="camera-flip-outline"
      label={t('clock.photo.flip')}
      onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
    />
  );
  const footer = previewUri ? (
    <>
      <Button
        mode="outlined"
        label={t('clock.photo.retake')}
        onPress={() => setPreviewUri(null)}
        grow
      />
      <Button
        mode={isKeptPhoto ? 'tonal' : 'filled'}
        isDestructive={isKeptPhoto}
        label={t(isKeptPhoto ? 'clock.photo.remove' : 'clock.photo.use')}
        onPress={() => closeWithPhoto(isKeptPhoto ? null : previewUri)}
        grow
      />
    </>
  ) : (
    <Button
      size="large"
      icon="camera"
      label={t('clock.photo.take')}
      isLoading={cameraState !== 'ready'}
      onPress={capturePhoto}
      grow
    />
  );

  return (
    <Sheet
      title={t('clock.photo.title')}
      subtitle={t('clock.photo.audience')}
      action={!previewUri && flipButton}
      footer={footer}
      onClose={onClose}
    >
      <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}>
        {previewUri && (
          <Image
            source={{ uri: previewUri }}
            accessibilityLabel={t('clock.photo.preview')}
            style={styles.picture}
          />
        )}
        {!previewUri && cameraState !== 'asking' && (
          <photos.Viewfinder
            ref={viewfinderRef}
            facing={facing}
            onReady={markReady}
            onError={markUnavailable}
            style={styles.picture}
          />
        )}
      </View>
    </Sheet>
  );
}

function CameraUnavailableSheet({ onClose }) {
  const { openSettings } = useServices().photos;
  return (
    <Sheet title={t('clock.photo.title')} onClose={onClose}>
      <EmptyState
        icon="camera-off-outline"
        tone="neutral"
        title={t('clock.photo.unavailableTitle')}
        message={t('clock.photo.unavailableMessage')}
      >
        <Button label={t('clock.photo.skip')} onPress={onClose} />
        {openSettings && (
          <Button mode="text" label={t('clock.photo.openSettings')} onPress={openSettings} />
        )}
      </EmptyState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: radii.card, overflow: 'hidden' },
  picture: { flex: 1 },
});
