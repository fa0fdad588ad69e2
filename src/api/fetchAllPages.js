import { limits } from '../constants/limits';

/**
 * Returns every item of a `{items, next_cursor}` route. `params` is `{path, query}`, and `mapPage`
 * converts the items of each page as it arrives.
 */
export async function fetchAllPages(api, pathTemplate, params = {}, mapPage = (items) => items) {
  const items = [];
  let cursor;
  do {
    const query = { ...params.query, cursor, limit: limits.pageSize };
    const page = await api.get(pathTemplate, { ...params, query });
    items.push(...mapPage(page.items));
    cursor = page.next_cursor;
  } while (cursor);
  return items;
}
