import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { AnchorContext } from '../../components/Anchor';

// Scrolling, the keyboard and transitions all move a control without a layout event.
const POLL_INTERVAL_MS = 150;

function measureView(view) {
  return new Promise((resolve) => {
    view.measureInWindow((...values) => {
      const [x, y, width, height] = values.map(Math.round);
      resolve({ x, y, width, height });
    });
  });
}

/** Returns the rectangle of each name's topmost anchor inside the container, relative to it. */
async function measureAnchors(anchors, containerView) {
  const [container, ...rectangles] = await Promise.all(
    [containerView, ...anchors.map(({ viewRef }) => viewRef.current)].map(measureView),
  );
  const visibleAnchors = rectangles
    .map((rectangle, index) => ({
      ...rectangle,
      name: anchors[index].name,
      x: rectangle.x - container.x,
      y: rectangle.y - container.y,
    }))
    .filter(({ y, height }) => height > 0 && y >= 0 && y + height <= container.height)
    .sort((first, second) => second.y - first.y);
  return Object.fromEntries(visibleAnchors.map(({ name, ...rectangle }) => [name, rectangle]));
}

/** Follows the focused route and the anchors on it: `{routeName, rectangleByName}`. */
export function useAnchorLayout(containerRef) {
  const navigation = useNavigation();
  const anchors = use(AnchorContext);
  const [routeName, setRouteName] = useState(undefined);
  const [rectangleByName, setRectangleByName] = useState({});

  useEffect(() => {
    async function measureScreen() {
      if (!navigation.isReady() || !containerRef.current) return;
      setRouteName(navigation.getCurrentRoute()?.name);
      const focusedAnchors = [...anchors].filter(
        (anchor) => anchor.viewRef.current && (anchor.navigation?.isFocused() ?? true),
      );
      const measured = await measureAnchors(focusedAnchors, containerRef.current);
      setRectangleByName((previous) =>
        JSON.stringify(previous) === JSON.stringify(measured) ? previous : measured,
      );
    }
    const timer = setInterval(measureScreen, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [navigation, anchors, containerRef]);

  return { routeName, rectangleByName };
}
