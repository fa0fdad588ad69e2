import { format } from 'node:util';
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

// React captures a stack for every element that it creates, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// @react-navigation/stack reads this deprecated React Native export when it is imported.
const IGNORED_WARNING = 'InteractionManager has been deprecated';

const loggedProblems = [];

for (const level of ['warn', 'error']) {
  console[level] = (...parts) => {
    const message = format(...parts);
    if (!message.startsWith(IGNORED_WARNING)) loggedProblems.push(`console.${level}: ${message}`);
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW), doNotFake: ['nextTick', 'queueMicrotask'] });
});

// A warning or error fails its test; one that is logged during an import fails the first test.
afterEach(() => {
  jest.clearAllTimers();
  expect(loggedProblems.splice(0)).toEqual([]);
});
