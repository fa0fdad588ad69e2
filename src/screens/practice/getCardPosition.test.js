import * as fc from 'fast-check';
import { getCardPosition } from './getCardPosition';

const area = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const bottomOffset = 156;
const createTarget = (y) => ({ x: 200, y, width: 100, height: 40 });

test('the card goes below a target that leaves room for it', () => {
  const { arrow } = getCardPosition({
    area,
    target: createTarget(100),
    cardHeight: 220,
    bottomOffset,
  });

  expect(arrow.isOnTop).toBe(true);
});

test('the card goes above a target near the bottom', () => {
  const { arrow } = getCardPosition({
    area,
    target: createTarget(460),
    cardHeight: 220,
    bottomOffset,
  });

  expect(arrow.isOnTop).toBe(false);
});

test('the card goes above a target when a snackbar would cover it below', () => {
  const { arrow } = getCardPosition({
    area,
    target: createTarget(260),
    cardHeight: 180,
    bottomOffset,
  });

  expect(arrow.isOnTop).toBe(false);
});

test('a card of any height neither covers its target nor leaves the screen', () => {
  const property = fc.property(fc.nat(528), fc.nat(1000), (targetY, cardHeight) => {
    const target = createTarget(targetY);
    const { frame } = getCardPosition({ area, target, cardHeight, bottomOffset });

    const height = Math.min(cardHeight, frame.maxHeight);
    const top = frame.top ?? area.height - frame.bottom - height;
    const isClear = top >= target.y + target.height || top + height <= target.y;
    return isClear && top >= 0 && top + height <= area.height;
  });

  fc.assert(property, { seed: 1 });
});
