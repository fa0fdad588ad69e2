import { useMemo } from 'react';
import { limits } from '../constants/limits';
import { useCachedRead } from './useCachedRead';
import { useRuntime } from './useRuntime';

const PAGE_SIZE = 100;
const NO_ITEMS = [];

function createLoaders(api, pathTemplate, params) {
  const fetchPage = (cursor, itemCount) => {
    const limit = Math.min(Math.max(itemCount, PAGE_SIZE), limits.pageSize);
    return api.get(pathTemplate, { ...params, query: { ...params.query, cursor, limit } });
  };

  async function appendPage(list, itemCount = PAGE_SIZE) {
    if (!list.next_cursor) return list;
    const page = await fetchPage(list.next_cursor, itemCount);
    return { ...list, items: [...list.items, ...page.items], next_cursor: page.next_cursor };
  }

  /** Reloads as many items as were shown, so that a refetch keeps the scroll position. */
  async function reloadList(shownList) {
    const itemCount = shownList?.items.length ?? 0;
    let list = await fetchPage(undefined, itemCount);
    while (list.next_cursor && list.items.length < itemCount) {
      list = await appendPage(list, itemCount - list.items.length);
    }
    return list;
  }

  return { appendPage, reloadList };
}

/** Like useQuery for a `{items, next_cursor}` route. It adds `items`, `hasMore` and `loadMore`. */
export function usePagedQuery(pathTemplate, params = {}, options = {}) {
  const { api, cache } = useRuntime();
  const paramsJson = JSON.stringify(params);
  const { appendPage, reloadList } = useMemo(
    () => createLoaders(api, pathTemplate, JSON.parse(paramsJson)),
    [api, pathTemplate, paramsJson],
  );
  const read = useCachedRead(`paged:${pathTemplate}${paramsJson}`, reloadList, options);
  const hasMore = Boolean(read.data?.next_cursor) && !read.isPreviousData;

  return {
    ...read,
    items: read.data?.items ?? NO_ITEMS,
    hasMore,
    loadMore: () => hasMore && cache.fetchEntry(read.key, appendPage),
  };
}
