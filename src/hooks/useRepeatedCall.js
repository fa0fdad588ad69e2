import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` every `intervalMs` while `isEnabled`, unless the app is in the background. */
export function useRepeatedCall(callback, intervalMs, isEnabled = true) {
  const runCallback = useEffectEvent(callback);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background') runCallback();
    }, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isEnabled]);
}
