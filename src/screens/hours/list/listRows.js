import { SECTIONS } from './useHoursFilters';

const PREVIEW_COUNT = 3;

function listItemRows(type, items) {
  // An entry that moves to a later section between two pages arrives twice.
  const itemById = new Map(items.map((item) => [item.id, item]));
  return [...itemById.values()].map((item) => ({ type, id: `${type}:${item.id}`, item }));
}

/** `status` names the filter that lists all of `query`. Under any other, the rows are a preview. */
function createSideSection(status, type, query, activeStatus) {
  const count = query.data?.total_count ?? 0;
  const isComplete = activeStatus === status || count <= PREVIEW_COUNT;
  const rows = listItemRows(type, isComplete ? query.items : query.items.slice(0, PREVIEW_COUNT));
  if (!isComplete) rows.push({ type: 'showAll', id: `showAll:${status}`, status, count });
  return { name: status, count, rows };
}

function listSections({ entries, events, unclocked, summary }, status) {
  const eventSection = createSideSection('events', 'event', events, status);
  const unclockedSection = createSideSection('unclocked', 'unclocked', unclocked, status);
  const entryRows = listItemRows('entry', entries.items);
  const [exceptionSection, ...otherSections] = SECTIONS.map((name) => ({
    name,
    count: summary.data?.sections[name].entry_count,
    rows: entryRows.filter((row) => row.item.section === name),
  }));

  if (status === 'events') return [eventSection];
  if (status === 'unclocked') return [unclockedSection];
  if (status && status !== 'exception') return [exceptionSection, ...otherSections];
  return [eventSection, exceptionSection, unclockedSection, ...otherSections];
}

/** Flattens the reads of useHoursQueries into the rows of one list, with a header per section. */
export function listRows(queries, status) {
  return listSections(queries, status)
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ name, count, rows }) => [
      { type: 'header', id: `header:${name}`, name, count },
      ...rows.map((row, index) => ({
        ...row,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
    ]);
}
