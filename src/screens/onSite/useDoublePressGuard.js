import { useRef } from 'react';

const DOUBLE_PRESS_MS = 500;

/**
 * Returns `guardPress(action)`, which runs `action` unless it is the second half of a double press.
 * A pressed row that leaves its list puts the next person under the same finger.
 */
export function useDoublePressGuard() {
  const lastPressedAtRef = useRef(0);
  return function guardPress(action) {
    if (Math.abs(Date.now() - lastPressedAtRef.current) < DOUBLE_PRESS_MS) return;
    lastPressedAtRef.current = Date.now();
    action();
  };
}
