// Adds the service worker that precaches the browser build in dist/.
import { generateSW } from 'workbox-build';

const { warnings } = await generateSW({
  globDirectory: 'dist',
  swDest: 'dist/service-worker.js',
  globPatterns: ['**/*.{html,js,ttf,png,ico}', 'manifest.json'],
  // The defaults would skip the fonts, which lie under assets/node_modules/, and the main bundle.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  // A name with a content hash can come from the HTTP cache instead of a second download.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: 'index.html',
  inlineWorkboxRuntime: true,
  cleanupOutdatedCaches: true,
  sourcemap: false,
});

if (warnings.length > 0) throw new Error(`generateSW left files out: ${warnings.join('; ')}`);
