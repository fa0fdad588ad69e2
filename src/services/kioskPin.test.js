import { randomUUID } from 'node:crypto';
import { createFakeStorage } from '../../test/fakes/storage';
import { createKioskPin } from './kioskPin';

async function createServicesWithPin(pin) {
  const services = { secureStorage: createFakeStorage(), createId: randomUUID };
  await createKioskPin(services, 'lead').setPin(pin);
  return services;
}

// Each attempt uses a new instance, as after a restart.
const verifyPin = (services, pin) => createKioskPin(services, 'lead').verifyPin(pin);

async function failAttempts(services, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) await verifyPin(services, '0000');
}

test('the same PIN has another hash on each device', async () => {
  const devices = [await createServicesWithPin('2580'), await createServicesWithPin('2580')];

  const [first, second] = devices.map(
    ({ secureStorage }) => JSON.parse(secureStorage.values.get('kiosk.pin.lead')).hash,
  );

  expect(first).not.toBe(second);
});

test('after five failures even the right PIN is refused', async () => {
  const services = await createServicesWithPin('2580');

  await failAttempts(services, 5);

  expect(await verifyPin(services, '2580')).toBe(false);
});

test('the first lockout ends after 30 seconds', async () => {
  const services = await createServicesWithPin('2580');
  await failAttempts(services, 5);

  jest.advanceTimersByTime(30_000);

  expect(await verifyPin(services, '2580')).toBe(true);
});

test('a further failure doubles the lockout', async () => {
  const services = await createServicesWithPin('2580');
  await failAttempts(services, 5);
  jest.advanceTimersByTime(30_000);

  await failAttempts(services, 1);

  const { lockedUntil } = await createKioskPin(services, 'lead').loadStatus();
  expect(lockedUntil - Date.now()).toBe(60_000);
});
