import { Animated } from 'react-native';

export const MAX_ZOOM = 8;
const ANIMATION_MS = 180;
// Leaves room above the map for the floating buttons and the labels of the topmost pins.
const TOP_MARGIN = 56;
// Leaves room below the map for the zoom buttons.
const BOTTOM_MARGIN = 52;
// The room that a revealed pin needs: its label and the floating buttons above, a gap below.
const REVEAL_MARGIN = { top: 124, bottom: 20 };

export const clamp = (value, minimum, maximum) => Math.min(maximum, Math.max(minimum, value));

/**
 * The pan and zoom of a map of `aspectRatio` in a `viewport`. `mapSize` is the map's size at zoom 1,
 * `x` and `y` are its top left corner in the viewport, and a position is `{map_x, map_y}`.
 */
export function createMapCamera(viewport, aspectRatio) {
  const maxHeight = viewport.height - TOP_MARGIN - BOTTOM_MARGIN;
  const width = Math.min(viewport.width, maxHeight * aspectRatio);
  const mapSize = { width, height: width / aspectRatio };
  const fittedView = {
    x: (viewport.width - mapSize.width) / 2,
    y: Math.max(TOP_MARGIN, (viewport.height - mapSize.height) / 3),
    zoom: 1,
  };
  let view = fittedView;
  const values = {
    x: new Animated.Value(view.x),
    y: new Animated.Value(view.y),
    zoom: new Animated.Value(view.zoom),
  };

  /** Some part of the map always stays near the middle of the viewport. */
  function setView({ x, y, zoom }, isAnimated) {
    view = {
      x: clamp(x, viewport.width / 2 - mapSize.width * zoom, viewport.width / 2),
      y: clamp(y, viewport.height / 3 - mapSize.height * zoom, viewport.height / 2),
      zoom,
    };
    for (const [name, value] of Object.entries(values)) {
      // The native driver would move the pins without their touch areas.
      const animation = { toValue: view[name], duration: ANIMATION_MS, useNativeDriver: false };
      if (isAnimated) Animated.timing(value, animation).start();
      else value.setValue(view[name]);
    }
  }

  function zoomAround(factor, focus, isAnimated) {
    const zoom = clamp(view.zoom * factor, 1, MAX_ZOOM);
    const ratio = zoom / view.zoom;
    const x = focus.x - (focus.x - view.x) * ratio;
    const y = focus.y - (focus.y - view.y) * ratio;
    setView(zoom === 1 && isAnimated ? fittedView : { x, y, zoom }, isAnimated);
  }

  const getPoint = (position) => ({
    x: view.x + position.map_x * mapSize.width * view.zoom,
    y: view.y + position.map_y * mapSize.height * view.zoom,
  });

  const getPosition = (point) => ({
    map_x: clamp((point.x - view.x) / (mapSize.width * view.zoom), 0, 1),
    map_y: clamp((point.y - view.y) / (mapSize.height * view.zoom), 0, 1),
  });

  return {
    mapSize,
    values,
    getPoint,
    getPosition,
    zoomAround,
    getZoom: () => view.zoom,
    panBy: (deltaX, deltaY) => setView({ ...view, x: view.x + deltaX, y: view.y + deltaY }),
    stepZoom: (factor) =>
      zoomAround(factor, { x: viewport.width / 2, y: viewport.height / 2 }, true),

    /** Pans just far enough to show `position` above a panel that covers `coveredHeight`. */
    revealPosition(position, coveredHeight) {
      const point = getPoint(position);
      const isBeside = point.x < 0 || point.x > viewport.width;
      const lowestY = viewport.height - coveredHeight - REVEAL_MARGIN.bottom;
      const deltaX = isBeside ? viewport.width / 2 - point.x : 0;
      const deltaY = clamp(point.y, REVEAL_MARGIN.top, lowestY) - point.y;
      if (deltaX || deltaY) setView({ ...view, x: view.x + deltaX, y: view.y + deltaY }, true);
    },
  };
}
