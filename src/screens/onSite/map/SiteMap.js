import { Image } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../../components/IconButton';
import { radii, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useMediaSource } from '../../../hooks/useMediaSource';
import { t } from '../../../i18n';
import { DEFAULT_MAP_ASPECT_RATIO, DefaultSiteMap, useMapPalette } from './DefaultSiteMap';
import { createMapCamera, MAX_ZOOM } from './mapCamera';
import { MapPin } from './MapPin';
import { MAP_SHADOW } from './PinFaces';
import { layOutPins } from './pinLayout';

// The picture is drawn larger than it is shown, so that it stays sharp when zoomed in.
const OVERSAMPLING = 2;
const ZOOM_STEP = 2;
// In a lower strip of map above a panel, the zoom buttons would cover the selected pin.
const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 340;

/**
 * The map with a pin for each of `posts`. `coveredHeight` is the height of a panel over its bottom
 * edge. `onTap` receives the position of a tap beside the pins; see MapPin for `onMove`.
 */
export function SiteMap({ imageKey, ...canvasProps }) {
  const colors = useColors();
  const palette = useMapPalette();
  const source = useMediaSource(imageKey);
  const [viewport, setViewport] = useState(null);
  const [imageAspectRatio, setImageAspectRatio] = useState(DEFAULT_MAP_ASPECT_RATIO);
  const aspectRatio = imageKey ? imageAspectRatio : DEFAULT_MAP_ASPECT_RATIO;

  return (
    <View
      role="group"
      aria-label={t('onSite.map.label')}
      // A covered screen reports an empty layout in browsers.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setViewport(layout)}
      style={[
        styles.viewport,
        { backgroundColor: imageKey ? colors.surfaceVariant : palette.water },
      ]}
    >
      {viewport && (
        <MapCanvas
          key={`${viewport.width}:${viewport.height}:${aspectRatio}`}
          viewport={viewport}
          aspectRatio={aspectRatio}
          {...canvasProps}
        >
          {imageKey ? (
            <Image
              alt=""
              source={source}
              contentFit="contain"
              onLoad={(event) => setImageAspectRatio(event.source.width / event.source.height)}
              style={styles.image}
            />
          ) : (
            <DefaultSiteMap />
          )}
        </MapCanvas>
      )}
    </View>
  );
}

function createCameraGesture(camera, onZoomEnd) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange((event) => camera.panBy(event.changeX, event.changeY));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange((event) => camera.zoomAround(event.scaleChange, { x: event.focalX, y: event.focalY }))
    .onEnd(() => onZoomEnd(camera.getZoom()));
  return Gesture.Simultaneous(pan, pinch);
}

function MapCanvas({
  viewport,
  aspectRatio,
  posts,
  selectedPostId,
  coveredHeight,
  onSelect,
  onMove,
  onTap,
  children,
}) {
  const [camera] = useState(() => createMapCamera(viewport, aspectRatio));
  // The zoom for which the pins are laid out; it follows a pinch when that ends.
  const [layoutZoom, setLayoutZoom] = useState(1);
  const { mapSize, values } = camera;
  const getSize = (zoom) => ({ width: mapSize.width * zoom, height: mapSize.height * zoom });
  const pins = layOutPins(posts, getSize(layoutZoom), selectedPostId);

  const cameraGesture = useMemo(() => createCameraGesture(camera, setLayoutZoom), [camera]);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onEnd((event, isCompleted) => isCompleted && onTap(camera.getPosition(event)));

  const { map_x: selectedX, map_y: selectedY } =
    posts.find(({ id }) => id === selectedPostId) ?? {};
  useEffect(() => {
    if (selectedX === undefined) return;
    camera.revealPosition({ map_x: selectedX, map_y: selectedY }, coveredHeight);
  }, [camera, selectedX, selectedY, coveredHeight]);

  function stepZoom(factor) {
    camera.stepZoom(factor);
    setLayoutZoom(camera.getZoom());
  }

  const hasZoomButtons =
    coveredHeight === 0 || viewport.height - coveredHeight >= MIN_HEIGHT_FOR_ZOOM_BUTTONS;
  const translation = [{ translateX: values.x }, { translateY: values.y }];
  const pictureTransform = [...translation, { scale: Animated.divide(values.zoom, OVERSAMPLING) }];

  return (
    <>
      <GestureDetector gesture={cameraGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View
            aria-hidden
            style={[styles.picture, getSize(OVERSAMPLING), { transform: pictureTransform }]}
          >
            {children}
          </Animated.View>
          <GestureDetector gesture={tapGesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill} />
          </GestureDetector>
          <Animated.View
            pointerEvents="box-none"
            style={[styles.pins, getSize(MAX_ZOOM), { transform: translation }]}
          >
            {pins.map((pin) => (
              <MapPin
                key={pin.post.id}
                pin={pin}
                camera={camera}
                onSelect={onSelect}
                onMove={onMove}
                isSelected={pin.post.id === selectedPostId}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      {hasZoomButtons && (
        <ZoomButtons zoom={layoutZoom} bottom={coveredHeight + spacing.sm} onStep={stepZoom} />
      )}
    </>
  );
}

function ZoomButtons({ zoom, bottom, onStep }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.zoomButtons,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant, bottom },
      ]}
    >
      <IconButton
        icon="minus"
        label={t('onSite.map.zoomOut')}
        onPress={() => onStep(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="plus"
        label={t('onSite.map.zoomIn')}
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => onStep(ZOOM_STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  picture: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
  image: { flex: 1 },
  pins: { position: 'absolute' },
  zoomButtons: {
    position: 'absolute',
    right: spacing.md,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radii.input,
    boxShadow: MAP_SHADOW,
  },
});
