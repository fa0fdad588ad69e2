// How the whole app answers the phone's back button, keyboard, safe areas and links.
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Linking,
  Platform,
} from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { advanceTime, fillField, pressControl, renderApp } from './renderApp';
import { renderKiosk } from './renderKiosk';

const WINDOW_HEIGHT = 844;
const KEYBOARD_HEIGHT = 300;
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

async function emitEvent(name, payload) {
  await act(async () => DeviceEventEmitter.emit(name, payload));
  await advanceTime(1000);
}

const getRouteName = (services) => services.navigationRef.getCurrentRoute().name;

async function openSheet() {
  const app = await renderApp({ route: 'NewProject' });
  await pressControl(/^Time zone/);
  return app;
}

if (Platform.OS === 'android') {
  describe('back button', () => {
    const pressBackButton = () => emitEvent('hardwareBackPress');

    test('it closes a sheet and keeps the screen below', async () => {
      const { services } = await openSheet();

      await pressBackButton();

      expect(screen.queryAllByRole('radio')).toEqual([]);
      expect(getRouteName(services)).toBe('NewProject');
    });

    test('it asks before discarding a changed form', async () => {
      await renderApp({ route: 'RoleEditor' });
      await fillField('Name', 'Runner');

      await pressBackButton();

      expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
    });

    test('a second press cancels that question and keeps the input', async () => {
      await renderApp({ route: 'RoleEditor' });
      await fillField('Name', 'Runner');
      await pressBackButton();

      await pressBackButton();

      expect(screen.queryByRole('button', { name: 'Keep editing' })).toBeNull();
      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Runner');
    });

    test('it does not close the kiosk', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      await renderKiosk();

      await pressBackButton();

      expect(exitApp).not.toHaveBeenCalled();
    });
  });
}

describe('keyboard and safe areas', () => {
  const getTopmostFrame = () =>
    screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType('View');

  async function showKeyboard() {
    const layout = { x: 0, y: 0, width: 390, height: WINDOW_HEIGHT };
    fireEvent(getTopmostFrame(), 'layout', { persist() {}, nativeEvent: { layout } });
    await emitEvent(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT },
    });
  }

  beforeEach(() => {
    jest.replaceProperty(initialWindowMetrics, 'insets', INSETS);
  });

  afterEach(() => emitEvent('keyboardDidHide'));

  test('a screen starts below the status bar', async () => {
    await renderApp({ route: 'RoleEditor' });

    expect(getTopmostFrame()).toHaveStyle({ paddingTop: INSETS.top });
  });

  test.each([
    ['a form', () => renderApp({ route: 'RoleEditor' })],
    ['a sheet', openSheet],
  ])("%s ends at the keyboard, without a gap for the home bar's inset", async (_name, open) => {
    await open();

    await showKeyboard();

    expect(getTopmostFrame()).toHaveStyle({
      paddingBottom: KEYBOARD_HEIGHT - INSETS.bottom,
    });
  });

  test('a dialog closes the keyboard, which would cover it', async () => {
    await renderApp({ route: 'RoleEditor' });
    await fillField('Name', 'Runner');
    await emitEvent('keyboardDidShow', { endCoordinates: { screenY: 0, height: KEYBOARD_HEIGHT } });
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    await pressControl('Close');

    expect(dismiss).toHaveBeenCalled();
  });
});

describe('links', () => {
  const openLink = (url) => act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));

  afterEach(() => Linking.getInitialURL.mockResolvedValue(null));

  test('a link that starts the app opens its screen', async () => {
    Linking.getInitialURL.mockResolvedValue('tentpole://app/settings');

    const { services } = await renderApp();

    expect(getRouteName(services)).toBe('Settings');
  });

  test('a link opens its screen in the running app', async () => {
    const { services } = await renderApp();

    await openLink('tentpole://app/settings');

    expect(getRouteName(services)).toBe('Settings');
  });

  test('a link does not open a screen that the role lacks', async () => {
    const { services } = await renderApp({ appRole: 'crew' });

    await openLink('tentpole://app/setup');

    expect(getRouteName(services)).toBe('MyShifts');
  });
});
