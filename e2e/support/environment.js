const { existsSync } = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PORT = Number(process.env.E2E_PORT ?? 8790);
const CLUSTER_URL = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres';
const DATABASE_NAME = `tentpole_e2e_${PORT}`;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

module.exports = {
  ROOT_DIRECTORY,
  BUILD_DIRECTORY: path.join(ROOT_DIRECTORY, 'build'),
  PORT,
  BASE_URL: `http://localhost:${PORT}`,
  CLUSTER_URL,
  DATABASE_NAME,
  DATABASE_URL: Object.assign(new URL(CLUSTER_URL), { pathname: DATABASE_NAME }).href,
  findChromium,
};
