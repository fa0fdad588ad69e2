import { createStore } from 'zustand/vanilla';
import { fetchAllPages } from '../api/fetchAllPages';
import { createRosterStorage } from '../stores/rosterStorage';
import { addSearchKey, indexPeople } from '../utils/rosterSearch';

const EMPTY_STATE = { scope: null, directory: null, clockStates: null, errorByPart: {} };

// A part is downloaded, stored and replaced as a whole. Its maximum age grows with its number of
// pages, so a device's data use does not grow with the size of the festival.
const PARTS = {
  directory: {
    maxAgePerPageMs: 2 * 60_000,
    fetchLists: async (fetchList) => ({
      people: await fetchList('/roster', addSearchKey),
      shifts: await fetchList('/roster/shifts'),
    }),
    createIndex: ({ people, shifts }) => ({
      ...indexPeople(people),
      shiftById: new Map(shifts.map((shift) => [shift.id, shift])),
    }),
  },
  clockStates: {
    maxAgePerPageMs: 20_000,
    fetchLists: async (fetchList) => ({ openEntries: await fetchList('/roster/open-entries') }),
    createIndex: ({ openEntries }) => ({
      clockInByUserId: new Map(openEntries.map((entry) => [entry.user_id, entry.clock_in])),
    }),
  },
};

/**
 * The people whom the user may clock, kept on the device for one project at a time. `store` has
 * `{scope, directory, clockStates, errorByPart}`; both parts are null until loaded, and have `fetchedAt`.
 */
export function createRoster({ api, storage, createId }) {
  const store = createStore(() => EMPTY_STATE);
  const rosterStorage = createRosterStorage({ storage, createId });
  // Replaced when the user or project changes, so that an earlier download cannot fill the store.
  let selection = null;

  async function fetchSnapshot(name, { scope, projectId }) {
    // The start time: a tap that the server accepts during the download may be missing from it.
    const fetchedAt = Date.now();
    let pageCount = 0;

    const fetchList = (path, mapItem = (item) => item) =>
      fetchAllPages(api, path, { query: { project_id: projectId } }, (items) => {
        pageCount += 1;
        return items.map(mapItem);
      });

    const lists = await PARTS[name].fetchLists(fetchList);
    return { scope, fetchedAt, pageCount, lists };
  }

  function applySnapshot(name, { fetchedAt, pageCount, lists }) {
    store.setState({ [name]: { fetchedAt, pageCount, ...PARTS[name].createIndex(lists) } });
  }

  function setError(name, error) {
    store.setState(({ errorByPart }) => ({ errorByPart: { ...errorByPart, [name]: error } }));
  }

  async function restoreParts(owner) {
    for (const name of ['clockStates', 'directory']) {
      const snapshot = await rosterStorage.loadSnapshot(name, owner.scope);
      if (snapshot && owner === selection) applySnapshot(name, snapshot);
    }
  }

  async function downloadPart(name, owner) {
    try {
      const snapshot = await fetchSnapshot(name, owner);
      if (owner !== selection) return;
      applySnapshot(name, snapshot);
      setError(name, null);
      await rosterStorage.saveSnapshot(name, snapshot);
    } catch (error) {
      if (owner !== selection) return;
      setError(name, error);
      if (error.isAccessDenied) {
        store.setState({ directory: null, clockStates: null });
        await rosterStorage.removeSnapshots();
      }
    }
  }

  function isExpired(name, maxAgePerPageMs = PARTS[name].maxAgePerPageMs) {
    const part = store.getState()[name];
    // The absolute value covers a device clock that was set back.
    return !part || Math.abs(Date.now() - part.fetchedAt) >= maxAgePerPageMs * part.pageCount;
  }

  /** Downloads each expired part; it never rejects. `maxAgePerPageMs` overrides the parts' own. */
  async function refreshRoster(maxAgePerPageMs) {
    const owner = selection;
    await owner?.restoration;
    if (!owner || owner !== selection) return;
    const expiredNames = Object.keys(PARTS).filter((name) => isExpired(name, maxAgePerPageMs));
    for (const name of expiredNames) {
      owner.downloads[name] ??= downloadPart(name, owner).then(() => delete owner.downloads[name]);
    }
    await Promise.all(expiredNames.map((name) => owner.downloads[name]));
  }

  return {
    store,
    refreshRoster,
    /** Frees device storage; the roster in memory stays. */
    evictStoredRoster: rosterStorage.removeSnapshots,

    /** Loads the stored roster of `scope`, a key that is unique for the user and the project. */
    selectRoster(scope, projectId) {
      if (selection?.scope === scope) return;
      selection = { scope, projectId, downloads: {} };
      store.setState({ ...EMPTY_STATE, scope });
      selection.restoration = restoreParts(selection);
    },

    clearRoster() {
      selection = null;
      store.setState(EMPTY_STATE);
      return rosterStorage.removeSnapshots();
    },
  };
}
