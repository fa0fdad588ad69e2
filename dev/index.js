import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '../App';
import { createPlatformServices } from '../src/platform';
import { TestLogins } from './TestLogins';

const DEV_SERVER_PORT = 8080;

// The API runs on the machine that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname;
const platformServices = createPlatformServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${DEV_SERVER_PORT}`,
});
const services = {
  ...platformServices,
  // Expo's dev server has no service worker to register.
  appShell: { ...platformServices.appShell, watchForUpdate: () => {} },
  SignInAccessory: TestLogins,
};

registerRootComponent(function DevRoot() {
  return <App services={services} />;
});
