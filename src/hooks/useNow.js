import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../utils/duration';

/** Returns the current time in epoch milliseconds, renewed on each whole `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), intervalMs - (Date.now() % intervalMs));
    return () => clearTimeout(timer);
  }, [now, intervalMs]);
  return now;
}
