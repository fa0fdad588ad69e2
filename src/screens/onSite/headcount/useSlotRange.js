import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsWide } from '../../../hooks/useIsWide';
import { MAX_GRID_FONT_SCALE } from './HeadcountRows';

const NAME_WIDTH = { narrow: 72, wide: 180 };
// The width that the screen margins, the card's padding and the navigation rail take.
const FRAME_WIDTH = { narrow: 44, wide: 124 };
const MIN_CELL_WIDTH = 52;
const CHARACTER_WIDTH = 8;

/** Returns the range of slots that fits the window, at first around the current one. */
export function useSlotRange(totals) {
  const { width, fontScale } = useWindowDimensions();
  const layout = useIsWide() ? 'wide' : 'narrow';
  const [chosenStart, setChosenStart] = useState(null);

  const longestCount = Math.max(
    ...totals.map(({ present, required }) => `${present}/${required}`.length),
  );
  const scale = Math.min(MAX_GRID_FONT_SCALE, Math.max(1, fontScale));
  const nameWidth = NAME_WIDTH[layout] * scale;
  const cellWidth = Math.max(MIN_CELL_WIDTH, longestCount * CHARACTER_WIDTH + 8) * scale;
  const fittingCount = Math.floor((width - FRAME_WIDTH[layout] - nameWidth) / cellWidth);
  const count = Math.min(totals.length, Math.max(1, fittingCount));
  const currentIndex = totals.findIndex(({ phase }) => phase === 'current');
  const start = Math.max(
    0,
    Math.min(totals.length - count, chosenStart ?? currentIndex - Math.floor(count / 2)),
  );

  return {
    nameWidth,
    sliceSlots: (items) => items.slice(start, start + count),
    showEarlier: start > 0 ? () => setChosenStart(start - count) : null,
    showLater: start + count < totals.length ? () => setChosenStart(start + count) : null,
  };
}
