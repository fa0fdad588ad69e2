import { randomUUID } from 'node:crypto';
import { createNavigationContainerRef } from '@react-navigation/native';
import { TextInput } from 'react-native';
import { createFakeAppShell } from './fakes/appShell';
import { createFakeKeepAwake } from './fakes/keepAwake';
import { createFakeNotifications } from './fakes/notifications';
import { createFakePhotos } from './fakes/photos';
import { createFakePrinter } from './fakes/printer';
import { createFakeScanner } from './fakes/scanner';
import { createFakeOpenSocket } from './fakes/socket';
import { createFakeStorage } from './fakes/storage';

function createFakeTokenStorage() {
  let storedTokens = {};
  return {
    usesCookie: false,
    loadTokens: async () => storedTokens,
    saveTokens: async (tokens) => void (storedTokens = tokens),
    clearTokens: async () => void (storedTokens = {}),
  };
}

function createFakeNetwork(fakeApi) {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(fakeApi.isReachable);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      fakeApi.isReachable = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/** Tests set a date or time with fireEvent.changeText. */
function FakeDateTimeInput({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** Returns stand-ins for everything in src/platform/. */
export function createFakeServices(fakeApi) {
  return {
    apiUrl: 'https://tentpole.example',
    fetch: fakeApi.fetch,
    openSocket: createFakeOpenSocket(),
    createId: randomUUID,
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    tokenStorage: createFakeTokenStorage(),
    network: createFakeNetwork(fakeApi),
    haptics: { signalSuccess: jest.fn(), signalWarning: jest.fn() },
    clipboard: { copyText: jest.fn(async () => true) },
    files: {
      shareFile: jest.fn(async () => {}),
      deleteDownloads: jest.fn(async () => {}),
      pickDocument: jest.fn(),
      pickImage: jest.fn(),
    },
    printer: createFakePrinter(),
    photos: createFakePhotos(),
    scanner: createFakeScanner(),
    notifications: createFakeNotifications(),
    keepAwake: createFakeKeepAwake(),
    appShell: createFakeAppShell(),
    DateTimeInput: FakeDateTimeInput,
    navigationRef: createNavigationContainerRef(),
  };
}
