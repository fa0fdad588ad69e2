import { appShell } from '../../src/platform/phone/appShell';

export function createFakeAppShell() {
  return { ...appShell, watchForUpdate: jest.fn() };
}
