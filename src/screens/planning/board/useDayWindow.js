import { useMemo, useState } from 'react';

/**
 * Returns the `dayCount` consecutive `days` that are on screen, and functions that page through the
 * rest. The window moves by itself only to bring a newly selected day into view.
 */
export function useDayWindow(days, selectedDay, dayCount) {
  const clampIndex = (index) => Math.max(0, Math.min(index, days.length - dayCount));
  const selectedIndex = days.indexOf(selectedDay);
  const centeredIndex = selectedIndex - Math.floor((dayCount - 1) / 2);
  const [position, setPosition] = useState({ selectedIndex, dayCount, firstIndex: centeredIndex });
  const firstIndex = clampIndex(position.firstIndex);

  if (position.selectedIndex !== selectedIndex || position.dayCount !== dayCount) {
    const isVisible = selectedIndex >= firstIndex && selectedIndex < firstIndex + dayCount;
    setPosition({ selectedIndex, dayCount, firstIndex: isVisible ? firstIndex : centeredIndex });
  }

  return {
    days: useMemo(
      () => days.slice(firstIndex, firstIndex + dayCount),
      [days, firstIndex, dayCount],
    ),
    hasEarlier: firstIndex > 0,
    hasLater: firstIndex + dayCount < days.length,
    showEarlier: () => setPosition({ ...position, firstIndex: firstIndex - dayCount }),
    showLater: () => setPosition({ ...position, firstIndex: firstIndex + dayCount }),
  };
}
