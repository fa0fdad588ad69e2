import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { i18n } from '../src/i18n';
import { NOW } from './fixtures';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// FlashList's own jestSetup does not work with this version.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const windowLayout = { x: 0, y: 0, width: 390, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => windowLayout,
    measureFirstChildLayout: () => windowLayout,
    measureItemLayout: () => ({ ...windowLayout, height: 56 }),
  };
});

// Native animations never advance in Jest, so a screen that fades in would stay transparent.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });

// With fake timers this is simulated time, so a slow machine does not cause timeouts.
configure({ asyncUtilTimeout: 3000 });

i18n.options.saveMissing = true;
i18n.options.missingKeyHandler = (_languages, _namespace, key) => {
  throw new Error(`translation key "${key}" is missing`);
};

// @react-navigation/stack reads this deprecated React Native export when it is imported.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been')) printWarning(message, ...details);
};

let consoleErrorSpy;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW), doNotFake: ['nextTick', 'queueMicrotask'] });
  consoleErrorSpy = jest.spyOn(console, 'error');
});

afterEach(() => {
  const loggedErrors = consoleErrorSpy.mock.calls.map(([message]) => String(message));
  consoleErrorSpy.mockRestore();
  jest.clearAllTimers();
  expect(loggedErrors).toEqual([]);
});
