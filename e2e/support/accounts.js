const { readFileSync } = require('node:fs');
const path = require('node:path');
const { BUILD_DIRECTORY } = require('./environment');
const { expect } = require('./test');

/** Picks a file with `lines` on the import screen, saved as Excel saves CSV on Windows. */
async function chooseCrewList(page, lines) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose|Other) file$/ }).click();
  const buffer = Buffer.from(lines.join('\r\n'), 'latin1');
  await (await chooser).setFiles({ name: 'crew.csv', mimeType: 'text/csv', buffer });
}

/** Returns the link of the latest mail to `email` that the dev server has printed. */
async function waitForPasswordLink(email) {
  const findLink = () =>
    readFileSync(path.join(BUILD_DIRECTORY, 'server.log'), 'utf8')
      .split(`Mail to ${email}:`)
      .slice(1)
      .at(-1)
      ?.match(/http\S+#\w+(?=\s)/)?.[0];
  await expect.poll(findLink, { timeout: 60_000 }).toBeDefined();
  return findLink();
}

module.exports = { chooseCrewList, waitForPasswordLink };
