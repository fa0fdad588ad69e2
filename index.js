import { registerRootComponent } from 'expo';
import { App } from './App';
import { createPlatformServices } from './src/platform';

// A browser build calls the server that serves it, so only phone builds need the address.
const services = createPlatformServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

registerRootComponent(function Root() {
  return <App services={services} />;
});
