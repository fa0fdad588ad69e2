import { useMemo, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Touchable } from '../../../components/Touchable';
import { sizes } from '../../../constants/theme';
import { joinDetails } from '../../../utils/joinDetails';
import { countShortage, formatPresence, formatShortage } from '../presenceText';
import { FACE_BY_KIND } from './PinFaces';
import { formatNames } from './pinLayout';

// Below the map's own pan distance, so that a drag that starts on a pin moves the pin.
const DRAG_DISTANCE = 4;

/** It uses absolute coordinates, because a pan's translation omits its activation distance. */
function createDragGesture({ onChange, onDrop }) {
  let start = null;
  const getOffset = (event) => ({ x: event.absoluteX - start.x, y: event.absoluteY - start.y });
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_DISTANCE)
    .onBegin((event) => {
      start = { x: event.absoluteX, y: event.absoluteY };
    })
    .onUpdate((event) => onChange(getOffset(event)))
    .onEnd((event, isCompleted) => isCompleted && onDrop(getOffset(event)))
    .onFinalize(() => onChange(null));
}

/** One result of layOutPins. With `onMove(postId, position)`, which must be stable, it is draggable. */
export function MapPin({ onMove, ...pinProps }) {
  // A gesture handler is the costliest part of a pin, so only a draggable one has it.
  return onMove ? <DraggablePin {...pinProps} onMove={onMove} /> : <Pin {...pinProps} />;
}

function DraggablePin({ onMove, ...pinProps }) {
  const { camera, pin } = pinProps;
  const { id, map_x: mapX, map_y: mapY } = pin.post;
  const [dragOffset, setDragOffset] = useState(null);

  const dragGesture = useMemo(() => {
    function dropPin(offset) {
      const point = camera.getPoint({ map_x: mapX, map_y: mapY });
      onMove(id, camera.getPosition({ x: point.x + offset.x, y: point.y + offset.y }));
    }
    return createDragGesture({ onChange: setDragOffset, onDrop: dropPin }).withTestId(`pin:${id}`);
  }, [camera, id, mapX, mapY, onMove]);

  return <Pin {...pinProps} dragGesture={dragGesture} dragOffset={dragOffset} />;
}

function Pin({ pin: { post, x, y, box }, camera, isSelected, onSelect, dragGesture, dragOffset }) {
  const { id, map_x: mapX, map_y: mapY } = post;
  const transform = useMemo(
    () => [
      { translateX: Animated.multiply(camera.values.zoom, mapX * camera.mapSize.width) },
      { translateY: Animated.multiply(camera.values.zoom, mapY * camera.mapSize.height) },
    ],
    [camera, mapX, mapY],
  );

  const frame = {
    left: box.left - x + (dragOffset?.x ?? 0),
    top: box.top - y + (dragOffset?.y ?? 0),
    width: box.width,
    height: box.height,
    zIndex: Number(isSelected || Boolean(dragOffset)),
  };
  const Face = FACE_BY_KIND[box.kind];
  const shortage = formatShortage(countShortage(post));

  const view = (
    <Animated.View style={[styles.pin, frame, { transform }]}>
      <Touchable
        aria-label={joinDetails(post.name, formatPresence(post), shortage, formatNames(post))}
        hitSlop={Math.max(0, (sizes.touchTarget - box.height) / 2)}
        onPress={() => onSelect(id)}
        style={styles.face}
      >
        <Face post={post} tailLeft={x - box.left} isSelected={isSelected} />
      </Touchable>
    </Animated.View>
  );
  return dragGesture ? <GestureDetector gesture={dragGesture}>{view}</GestureDetector> : view;
}

const styles = StyleSheet.create({ pin: { position: 'absolute' }, face: { flex: 1 } });
