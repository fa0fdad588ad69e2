const EMPTY_TOTAL = {
  required: 0,
  assigned_count: 0,
  unfilled_count: 0,
  open_count: 0,
  partial_count: 0,
  finalized_count: 0,
};

/** Adds up cells of GET /projects/{id}/board. */
export function sumCells(cells) {
  const total = { ...EMPTY_TOTAL };
  for (const cell of cells) {
    for (const key of Object.keys(EMPTY_TOTAL)) total[key] += cell[key];
  }
  return total;
}

export function countShifts(cell) {
  return cell.open_count + cell.partial_count + cell.finalized_count;
}

export function getCellStatus(cell) {
  if (cell.finalized_count === countShifts(cell)) return 'finalized';
  return cell.assigned_count === 0 ? 'open' : 'partial';
}

/** Returns a Map from each value of `field` to the items that have it, in their order. */
export function groupByField(items, field) {
  const groups = new Map();
  for (const item of items) {
    if (!groups.has(item[field])) groups.set(item[field], []);
    groups.get(item[field]).push(item);
  }
  return groups;
}

/** Returns the roles that have cells, and unless `isFiltered` also the other unarchived ones. */
export function listBoardRoles(jobRoleById, cells, isFiltered) {
  const plannedRoleIds = new Set(cells.map((cell) => cell.job_role_id));
  return [...jobRoleById.values()].filter(
    (role) => plannedRoleIds.has(role.id) || (!isFiltered && !role.is_archived),
  );
}

// A shift that is added between two page requests moves another onto both pages.
function groupUniqueShiftsByRole(shifts) {
  return groupByField(new Map(shifts.map((shift) => [shift.id, shift])).values(), 'job_role_id');
}

function createRoleRow(role, cellsByRole) {
  return { type: 'role', id: role.id, role, total: sumCells(cellsByRole.get(role.id) ?? []) };
}

/** Returns the rows of one day's list: each role's heading, then its shifts. */
export function createDayRows({ roles, cells, shifts }) {
  const cellsByRole = groupByField(cells, 'job_role_id');
  const shiftsByRole = groupUniqueShiftsByRole(shifts);
  return roles
    .filter((role) => shiftsByRole.has(role.id))
    .flatMap((role) => [
      createRoleRow(role, cellsByRole),
      ...shiftsByRole.get(role.id).map((shift) => ({ type: 'shift', id: shift.id, shift })),
    ]);
}

/**
 * Returns the rows of the grid: each role's heading, then lines that hold at most one shift for
 * each of `days`. The rows end before the first role whose shifts are on a later page.
 */
export function createGridRows({ roles, days, cells, shifts, hasMore }) {
  const cellsByRole = groupByField(cells, 'job_role_id');
  const shiftsByRole = groupUniqueShiftsByRole(shifts);
  const lastLoadedIndex = roles.findIndex((role) => role.id === shifts.at(-1)?.job_role_id);

  return (hasMore ? roles.slice(0, lastLoadedIndex + 1) : roles).flatMap((role) => {
    const shiftsByDay = groupByField(shiftsByRole.get(role.id) ?? [], 'day');
    const columns = days.map((day) => shiftsByDay.get(day) ?? []);
    const lineCount = Math.max(1, ...columns.map((column) => column.length));
    const lines = Array.from({ length: lineCount }, (_, lineIndex) => ({
      type: 'line',
      id: `${role.id}:${lineIndex}`,
      role,
      isFirst: lineIndex === 0,
      shifts: columns.map((column) => column[lineIndex]),
    }));
    return [createRoleRow(role, cellsByRole), ...lines];
  });
}
