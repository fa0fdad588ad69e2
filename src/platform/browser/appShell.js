import { holdModal } from './modalFocus';
import { watchForUpdate } from './serviceWorker';
import { subscribeToOtherTabs } from './storage';

export const appShell = { watchForUpdate, subscribeToOtherTabs, holdModal };
