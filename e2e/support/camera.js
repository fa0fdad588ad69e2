const { findChromium } = require('./environment');

/** Options for test.use that give Chromium its built-in test camera, with permission granted. */
const testCameraOptions = {
  launchOptions: {
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
  },
};

module.exports = { testCameraOptions };
