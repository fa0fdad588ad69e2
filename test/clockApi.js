import { createResponse } from './fakeApi';

export const SYNC_ROUTE = 'POST /time-entries/sync';

/**
 * Returns the routes of the Clock screen for one person, and the `entries` behind them. It knows
 * clock-in, clock-out and the double clock-in; the server's tests cover the whole sync table.
 */
export function createClockApi({ shifts = [], entries = [] } = {}) {
  const findOpenEntry = () => entries.find((entry) => !entry.clock_out);

  function applyPayload({ id, project_id: projectId, ends_open_entry: endsOpenEntry, ...fields }) {
    const open = findOpenEntry();
    const entry = fields.clock_in ? entries.find((known) => known.id === id) : open;
    if (entry) {
      entry.clock_out ??= fields.clock_out;
      entry.post_id = fields.post_id ?? entry.post_id;
    } else if (!fields.clock_in) {
      return { id, outcome: 'unmatched', needs_review: true };
    } else if (open && !endsOpenEntry) {
      const openEntry = { open_entry_id: open.id, open_entry_clock_in: open.clock_in };
      return { id, outcome: 'conflict', needs_review: true, ...openEntry };
    } else {
      if (open) open.clock_out = fields.clock_in;
      entries.push({
        ...fields,
        id,
        project_id: projectId,
        shift_id: shifts[0]?.shift_id,
        day: '2027-07-09',
        status: 'open',
      });
    }
    return { id, outcome: 'applied', needs_review: false };
  }

  const routes = {
    'GET /me/shifts': () => ({ shifts, entries, open_entry: findOpenEntry() }),
    [SYNC_ROUTE]({ body }) {
      const results = body.entries.map(applyPayload);
      const isConflict =
        results.length > 0 && results.every(({ outcome }) => outcome === 'conflict');
      return createResponse(isConflict ? 409 : 200, { results });
    },
  };
  return { entries, routes };
}

/** Returns every record that reached the sync route of a fake API, in order. */
export function listSentPayloads(api) {
  return api.listRequests(SYNC_ROUTE).flatMap((request) => request.body.entries);
}
