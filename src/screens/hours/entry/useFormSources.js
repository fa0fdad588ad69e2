import { useState } from 'react';
import { useQuery } from '../../../hooks/useQuery';

/** Keeps the last data: once its form is saved, the route answers 404 while the sheet closes. */
function useFormSource(pathTemplate, id) {
  const query = useQuery(
    pathTemplate,
    { path: { id } },
    { topics: ['hours'], isEnabled: Boolean(id) },
  );
  const [lastData, setLastData] = useState(query.data);
  if (query.data !== undefined && query.data !== lastData) setLastData(query.data);
  return { ...query, data: query.data ?? lastData };
}

export function useClockEvent(eventId) {
  return useFormSource('/clock-events/{id}', eventId);
}

export function useUnclockedAssignment(assignmentId) {
  return useFormSource('/unclocked-assignments/{id}', assignmentId);
}
