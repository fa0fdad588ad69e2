import { setStringAsync } from 'expo-clipboard';
import { appShell } from './appShell';
import { DateTimeInput } from './DateTimeInput';
import { files } from './files';
import { keepAwake } from './keepAwake';
import { network } from './network';
import { notifications } from './notifications';
import { photos } from './photos';
import { printer } from './printer';
import { scanner } from './scanner';
import { storage } from './storage';

// The refresh token is an HttpOnly cookie, and the access token lives in memory only.
const tokenStorage = {
  usesCookie: true,
  loadTokens: async () => ({}),
  saveTokens: async () => {},
  clearTokens: async () => {},
};

const haptics = {
  signalSuccess: () => navigator.vibrate?.(30),
  signalWarning: () => navigator.vibrate?.([30, 60, 30]),
};

export function createBrowserServices({ apiUrl }) {
  return {
    apiUrl: apiUrl ?? window.location.origin,
    fetch: (url, init) => fetch(url, { ...init, credentials: 'include' }),
    openSocket: (url) => new WebSocket(url),
    createId: () => crypto.randomUUID(),
    storage,
    // Browsers have no keychain. Only the salted hash of the kiosk PIN is stored here.
    secureStorage: storage,
    tokenStorage,
    network,
    haptics,
    clipboard: { copyText: setStringAsync },
    files,
    printer,
    photos,
    scanner,
    notifications,
    keepAwake,
    appShell,
    DateTimeInput,
  };
}
