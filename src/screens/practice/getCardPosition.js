import { spacing } from '../../constants/theme';

const MAX_CARD_WIDTH = 380;
const ARROW_INSET = 28;
/** Leaves room for the ring around the target and for the arrow. */
const TARGET_GAP = 18;

const clampValue = (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum);

/**
 * Returns the position of a card of `cardHeight` inside `area` (`{width, height, insets}`). Beside
 * a `target` rectangle it gets the side that has room, and a `maxHeight` that keeps it off the
 * target. Without one it rests `bottomOffset` above the bottom, where snackbars do not cover it.
 */
export function getCardPosition({ area, target, cardHeight, bottomOffset }) {
  const width = Math.min(MAX_CARD_WIDTH, area.width - 2 * spacing.screen);
  const centerX = target ? target.x + target.width / 2 : area.width / 2;
  const left = clampValue(centerX - width / 2, spacing.screen, area.width - width - spacing.screen);
  const minimumY = area.insets.top + spacing.sm;
  const maximumY = area.height - area.insets.bottom - spacing.sm;
  const bottom = area.insets.bottom + bottomOffset;

  if (!target) {
    return { frame: { left, width, bottom, maxHeight: area.height - bottom - minimumY } };
  }

  const top = target.y + target.height + TARGET_GAP;
  const heightBelow = maximumY - top;
  const heightAbove = target.y - TARGET_GAP - minimumY;
  const reachesSnackbar = top + cardHeight > area.height - bottom;
  const prefersAbove = reachesSnackbar && heightAbove >= cardHeight;
  const isBelow = !prefersAbove && heightBelow >= Math.min(cardHeight, heightAbove);
  const verticalFrame = isBelow
    ? { top, maxHeight: heightBelow }
    : { bottom: area.height - target.y + TARGET_GAP, maxHeight: heightAbove };
  return {
    frame: { left, width, ...verticalFrame },
    arrow: { isOnTop: isBelow, x: clampValue(centerX - left, ARROW_INSET, width - ARROW_INSET) },
  };
}
