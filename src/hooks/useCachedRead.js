import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';
import { useUser } from './useUser';

/**
 * The part that useQuery and usePagedQuery share. It shows the cached data at once, and refetches
 * on mount, on screen focus and on invalidation while the screen is focused. `load` must keep its
 * identity while `requestKey` does.
 */
export function useCachedRead(requestKey, load, options = {}) {
  const { topics = [], isEnabled = true, keepsPreviousData = false } = options;
  const { cache } = useRuntime();
  const navigation = use(NavigationContext);
  const key = `${useUser().id}:${requestKey}`;
  const data = useStore(cache.store, (entries) => (isEnabled ? entries[key]?.data : undefined));
  const error = useStore(cache.store, (entries) => (isEnabled && entries[key]?.error) || null);
  const refetch = useCallback(() => cache.fetchEntry(key, load), [cache, key, load]);
  const topicList = topics.join();

  useEffect(() => {
    if (!isEnabled) return undefined;
    let hasMissedInvalidation = false;

    function handleFocus() {
      // A running request suffices, unless it may have started before the invalidating change.
      if (hasMissedInvalidation || !cache.isFetching(key)) refetch();
      hasMissedInvalidation = false;
    }

    function handleInvalidation(changedTopics) {
      const isAffected = changedTopics?.some((topic) => topicList.split(',').includes(topic));
      if (isAffected === false) return;
      if (navigation?.isFocused() ?? true) refetch();
      else hasMissedInvalidation = true;
    }

    const stopFunctions = [
      cache.retainEntry(key),
      navigation?.addListener('focus', handleFocus),
      cache.subscribeToInvalidation(handleInvalidation),
    ];
    refetch();
    return () => stopFunctions.forEach((stop) => stop?.());
  }, [cache, key, refetch, navigation, isEnabled, topicList]);

  const [previousData, setPreviousData] = useState(undefined);
  if (keepsPreviousData && data !== undefined && data !== previousData) setPreviousData(data);
  const isPending = data === undefined && !error;

  return {
    key,
    data: isPending ? previousData : data,
    isPreviousData: isPending && previousData !== undefined,
    error,
    refetch,
  };
}
