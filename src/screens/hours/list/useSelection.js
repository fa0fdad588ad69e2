import { useState } from 'react';

const INITIAL_STATE = { hasAllReady: true, excludedIds: new Set(), pickedKeys: new Set() };

// The version is part of the key, so an entry that changes after it was picked is unpicked.
const getPickKey = (entry) => `${entry.id}:${entry.version}`;
const sumMinutes = (entries) =>
  entries.reduce((total, entry) => total + (entry.worked_minutes ?? 0), 0);

function toggleMember(set, member) {
  const toggled = new Set(set);
  if (!toggled.delete(member)) toggled.add(member);
  return toggled;
}

/**
 * The selected entries: at first every ready one, loaded or not, less those excluded, plus those
 * picked one by one. It starts again when `filterKey` changes.
 *
 * @param readyTotal The summary's total of the ready section, or undefined when it is not shown.
 */
export function useSelection(entries, readyTotal, filterKey) {
  const [stored, setStored] = useState({ ...INITIAL_STATE, filterKey });
  if (stored.filterKey !== filterKey) setStored({ ...INITIAL_STATE, filterKey });
  const { excludedIds, pickedKeys } = stored;
  const update = (changes) => setStored({ ...stored, ...changes });

  const readyCount = readyTotal?.entry_count ?? 0;
  const hasAllReady = stored.hasAllReady && readyCount > 0;
  const isImplicit = (entry) => hasAllReady && entry.section === 'ready';
  const isSelected = (entry) =>
    isImplicit(entry) ? !excludedIds.has(entry.id) : pickedKeys.has(getPickKey(entry));

  const loadedEntries = entries.filter(isSelected);
  const pickedEntries = loadedEntries.filter((entry) => !isImplicit(entry));
  const excludedEntries = entries.filter((entry) => isImplicit(entry) && !isSelected(entry));
  const implicitCount = hasAllReady ? Math.max(0, readyCount - excludedEntries.length) : 0;
  const implicitMinutes = hasAllReady ? readyTotal.worked_minutes - sumMinutes(excludedEntries) : 0;

  return {
    isSelected,
    hasAllReady,
    readyCount,
    excludedIds: [...excludedIds],
    pickedEntries,
    loadedEntries,
    count: implicitCount + pickedEntries.length,
    minutes: Math.max(0, implicitMinutes) + sumMinutes(pickedEntries),
    toggleEntry: (entry) =>
      update(
        isImplicit(entry)
          ? { excludedIds: toggleMember(excludedIds, entry.id) }
          : { pickedKeys: toggleMember(pickedKeys, getPickKey(entry)) },
      ),
    toggleAll: () => update({ ...INITIAL_STATE, hasAllReady: !hasAllReady }),
  };
}
