import { t } from '../../../i18n';
import { countShortage } from '../presenceText';
import { clamp } from './mapCamera';

export const TAIL_HEIGHT = 6;
const DOT_SIZE = 16;
const COUNT_HEIGHT = 22;
const LABEL_HEIGHT = 30;
const LINE_HEIGHT = 15;
const MAX_NAME_WIDTH = 110;
const MAX_LABEL_WIDTH = 180;
const TAIL_INSET = 16;
// Widths are estimated, so that the layout needs no measuring pass. Longer text is truncated.
const CHARACTER_WIDTH = 7;
const COUNT_PADDING = 24;
const LABEL_PADDING = 20;

/** Takes a post with its PostPresence fields. */
export function formatCount(post) {
  return `${post.present_count}/${post.required}`;
}

/** Returns "Noor, Sem +4", the full name of a single person, or null without a name to show. */
export function formatNames({ users, present_count: presentCount }) {
  if (users.length === 0) return null;
  if (presentCount === 1) return users[0].display_name;
  const firstNames = users.slice(0, 2).map((user) => user.display_name.split(' ')[0]);
  const names = firstNames.join(', ');
  const count = presentCount - firstNames.length;
  return count > 0 ? t('onSite.map.moreNames', { names, count }) : names;
}

const getCountWidth = (post) => formatCount(post).length * CHARACTER_WIDTH + COUNT_PADDING;

function getLabelSize(post) {
  const names = formatNames(post);
  const nameWidth = Math.min(MAX_NAME_WIDTH, post.name.length * CHARACTER_WIDTH + 4);
  const textWidth = Math.max(
    nameWidth + getCountWidth(post),
    (names?.length ?? 0) * CHARACTER_WIDTH,
  );
  const lineCount = Number(names !== null) + Number(countShortage(post) > 0);
  return {
    width: Math.min(MAX_LABEL_WIDTH, textWidth + LABEL_PADDING),
    height: LABEL_HEIGHT + lineCount * LINE_HEIGHT + TAIL_HEIGHT,
  };
}

function createCentredBox(kind, { x, y }, width, height) {
  return { kind, left: x - width / 2, top: y - height / 2, width, height };
}

/** Returns the label above its point: centred, then shifted either way, inside the map's width. */
function listLabelBoxes({ post, x, y }, mapWidth) {
  const { width, height } = getLabelSize(post);
  const [leftmost, rightmost] = [x - width + TAIL_INSET, x - TAIL_INSET];
  return [x - width / 2, leftmost, rightmost].map((left) => ({
    kind: 'label',
    left: clamp(clamp(left, 2, mapWidth - width - 2), leftmost, rightmost),
    top: y - height,
    width,
    height,
  }));
}

export function isOverlapping(first, second) {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

/**
 * Returns `{post, x, y, box}` for each post on a map of that size, most urgent first. `box.kind` is
 * the largest form that covers no other pin: 'label', 'count' or 'dot'. The selected post always
 * has a label.
 */
export function layOutPins(posts, { width, height }, selectedPostId) {
  const pins = [...posts]
    .sort((first, second) => countShortage(second) - countShortage(first))
    .map((post) => {
      const point = { x: post.map_x * width, y: post.map_y * height };
      return { post, ...point, box: createCentredBox('dot', point, DOT_SIZE, DOT_SIZE) };
    });

  function enlargePin(pin, boxes) {
    const isFree = (box) => pins.every((other) => other === pin || !isOverlapping(box, other.box));
    pin.box = boxes.find(isFree) ?? pin.box;
  }

  // A post at which nobody is required or present stays a dot unless its whole label fits.
  for (const pin of pins.filter(({ post }) => post.required + post.present_count > 0)) {
    enlargePin(pin, [createCentredBox('count', pin, getCountWidth(pin.post), COUNT_HEIGHT)]);
  }
  for (const pin of pins) enlargePin(pin, listLabelBoxes(pin, width));

  const selectedPin = pins.find((pin) => pin.post.id === selectedPostId);
  if (selectedPin && selectedPin.box.kind !== 'label') {
    [selectedPin.box] = listLabelBoxes(selectedPin, width);
  }
  return pins;
}
