import { createStore } from 'zustand/vanilla';

/** The `status` of the open project's live connection; see startLiveUpdates. */
export const liveStatusStore = createStore(() => ({ status: 'connecting' }));
