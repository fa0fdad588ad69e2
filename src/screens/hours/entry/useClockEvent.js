import { useState } from 'react';
import { useQuery } from '../../../hooks/useQuery';

/**
 * Reads the unresolved clock event that a form applies, when `eventId` is set. It keeps the last
 * data: once the form is saved, the route answers 404 while the sheet is still closing.
 */
export function useClockEvent(eventId) {
  const query = useQuery(
    '/clock-events/{id}',
    { path: { id: eventId } },
    { topics: ['hours'], isEnabled: Boolean(eventId) },
  );
  return useLastData(query);
}

/** Returns `query` with the last data that it had. */
export function useLastData(query) {
  const [lastData, setLastData] = useState(query.data);
  if (query.data !== undefined && query.data !== lastData) setLastData(query.data);
  return { ...query, data: query.data ?? lastData };
}
