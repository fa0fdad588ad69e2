import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { createKioskPin } from '../../services/kioskPin';
import { createPhoneServices } from '.';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(),
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`SecureStore key "${key}" is invalid`);
      values.set(key, value);
    }),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

const services = createPhoneServices({ apiUrl: 'https://tentpole.example' });

test('a build without the address of the server names the missing setting', () => {
  expect(() => createPhoneServices({})).toThrow('EXPO_PUBLIC_API_URL');
});

describe('secure storage', () => {
  const tokens = { access: 'access', refresh: 'refresh' };

  test('saved tokens load again', async () => {
    await services.tokenStorage.saveTokens(tokens);

    await expect(services.tokenStorage.loadTokens()).resolves.toEqual(tokens);
  });

  test('cleared tokens load as none', async () => {
    await services.tokenStorage.saveTokens(tokens);

    await services.tokenStorage.clearTokens();

    await expect(services.tokenStorage.loadTokens()).resolves.toEqual({});
  });

  test('tokens stay out of backups', async () => {
    await services.tokenStorage.saveTokens(tokens);

    expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test('the kiosk PIN is stored under a key that SecureStore accepts', async () => {
    const kioskPin = createKioskPin(services, services.createId());

    await kioskPin.setPin('1234');

    await expect(kioskPin.verifyPin('1234')).resolves.toBe(true);
  });
});

describe('network', () => {
  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('isConnected: %s is reported as isOnline: %s', (isConnected, expected) => {
    const listener = jest.fn();
    services.network.subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenLastCalledWith(expected);
  });

  test('the state is read again when the app returns to the foreground', () => {
    services.network.subscribe(jest.fn());

    AppState.addEventListener.mock.lastCall[1]('active');

    expect(NetInfo.refresh).toHaveBeenCalled();
  });
});

describe('keep-awake lock', () => {
  test('releasing it deactivates the tag that was activated', async () => {
    await services.keepAwake.acquireLock()();

    expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
  });

  test('releasing it without an Android activity does not reject', async () => {
    deactivateKeepAwake.mockRejectedValueOnce(new Error('The activity is no longer available'));

    await expect(services.keepAwake.acquireLock()()).resolves.toBeUndefined();
  });
});

test('success and warning have different haptic patterns', () => {
  services.haptics.signalSuccess();
  services.haptics.signalWarning();

  expect(notificationAsync.mock.calls).toEqual([['success'], ['warning']]);
});

test('copied text reaches the clipboard', async () => {
  await services.clipboard.copyText('https://tentpole.example/calendar');

  expect(setStringAsync).toHaveBeenCalledWith('https://tentpole.example/calendar');
});
