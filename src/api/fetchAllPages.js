import { limits } from '../constants/limits';

/** Returns every item of a `{items, next_cursor}` route. `params` is `{path, query}`. */
export async function fetchAllPages(api, pathTemplate, params = {}) {
  const items = [];
  let cursor;
  do {
    const query = { ...params.query, cursor, limit: limits.pageSize };
    const page = await api.get(pathTemplate, { ...params, query });
    items.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  return items;
}
