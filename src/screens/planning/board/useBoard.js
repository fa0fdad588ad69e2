import { useMemo } from 'react';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useProject } from '../../../hooks/useProject';
import { useQuery } from '../../../hooks/useQuery';
import { listPlanningDays } from '../options';
import { useBoardFilters } from '../useBoardFilters';
import { listBoardRoles } from './boardRows';

const NO_CELLS = [];

/** Returns useBoardFilters' result with the matching `cells`, and the board's `roles` and `days`. */
export function useBoard() {
  const { project, projectId, jobRoleById } = useProject();
  const filterState = useBoardFilters();
  const { company, role, status, search, day } = filterState.filters;
  const filterQuery = {
    company: company ?? undefined,
    role: role ?? undefined,
    status: status ?? undefined,
    search: useDebouncedValue(search.trim()) || undefined,
  };
  const query = useQuery(
    '/projects/{id}/board',
    { path: { id: projectId }, query: filterQuery },
    { topics: ['schedule'], keepsPreviousData: true },
  );
  const cells = query.data?.cells ?? NO_CELLS;
  const isFiltered = filterState.filterLabels.length > 0;
  const roles = useMemo(
    () => listBoardRoles(jobRoleById, cells, isFiltered),
    [jobRoleById, cells, isFiltered],
  );
  const days = useMemo(
    () => listPlanningDays(project, [day, ...cells.map((cell) => cell.day)]),
    [project, day, cells],
  );
  return { ...filterState, query, filterQuery, isFiltered, cells, roles, days };
}

/** Pages the board's shifts on `days`. Its `refetch` also refetches the totals. */
export function useBoardShifts(board, days, options) {
  const { projectId } = useProject();
  const query = usePagedQuery(
    '/projects/{id}/shifts',
    {
      path: { id: projectId },
      query: { ...board.filterQuery, from: days[0], to: days.at(-1), sort: 'grid' },
    },
    { topics: ['schedule'], ...options },
  );
  return { ...query, refetch: () => Promise.all([query.refetch(), board.query.refetch()]) };
}
