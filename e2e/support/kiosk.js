const { expect, submitSignIn } = require('./test');

const getSearchField = (page) => page.getByRole('searchbox', { name: 'Name or badge code' });

async function enterPin(page, pin) {
  for (const digit of pin) await page.getByRole('button', { name: digit, exact: true }).click();
}

/** Signs a kiosk account in, and gives it the PIN 2580. */
async function startKiosk(page, account) {
  await submitSignIn(page, account);
  await enterPin(page, '25802580');
  await expect(getSearchField(page)).toBeFocused();
}

/** Types as a keyboard-type scanner does: into whatever has the focus, ending with Enter. */
async function scanBadge(page, badgeCode) {
  await page.keyboard.type(badgeCode);
  await page.keyboard.press('Enter');
}

/** Gives the page a camera that sees `badgeCodes`. Chromium on Linux has no BarcodeDetector. */
function installBadgeCamera(page, badgeCodes) {
  return page.addInitScript((codes) => {
    window.BarcodeDetector = class {
      detect = async () => codes.map((rawValue) => ({ rawValue }));
    };
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = document.createElement('canvas');
      setInterval(() => canvas.getContext('2d').fillRect(0, 0, 300, 150), 100);
      return canvas.captureStream();
    };
  }, badgeCodes);
}

module.exports = { enterPin, getSearchField, installBadgeCamera, scanBadge, startKiosk };
