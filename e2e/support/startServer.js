const { execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const { openSync, rmSync } = require('node:fs');
const path = require('node:path');
const { expect } = require('@playwright/test');
const environment = require('./environment');

const SERVER_DIRECTORY = path.join(environment.ROOT_DIRECTORY, 'server');
const getBuildPath = (name) => path.join(environment.BUILD_DIRECTORY, name);

function dropDatabase() {
  const statement = `DROP DATABASE IF EXISTS ${environment.DATABASE_NAME} WITH (FORCE)`;
  execFileSync('psql', [environment.CLUSTER_URL, '--command', statement], { stdio: 'pipe' });
  rmSync(getBuildPath('media'), { recursive: true, force: true });
}

/** Serves the production browser build in dist/ from the real server, on a new database. */
module.exports = async function startServer() {
  execFileSync(
    'go',
    ['build', '-o', `${environment.BUILD_DIRECTORY}/`, './cmd/tentpole', './dev'],
    {
      cwd: SERVER_DIRECTORY,
      stdio: 'inherit',
    },
  );
  dropDatabase();

  const logFile = openSync(getBuildPath('server.log'), 'w');
  const server = spawn(getBuildPath('dev'), {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', logFile, logFile],
    env: {
      ...process.env,
      DATABASE_URL: environment.DATABASE_URL,
      LISTEN_ADDRESS: `127.0.0.1:${environment.PORT}`,
      PUBLIC_URL: environment.BASE_URL,
      WEB_DIRECTORY: path.join(environment.ROOT_DIRECTORY, 'dist'),
      MEDIA_DIRECTORY: getBuildPath('media'),
    },
  });
  const exited = once(server, 'exit');
  process.on('exit', () => server.kill());

  const isReady = () =>
    fetch(`${environment.BASE_URL}/readyz`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(isReady, { timeout: 60_000, message: 'see build/server.log' }).toBe(true);

  return async function stopServer() {
    server.kill();
    await exited;
    dropDatabase();
  };
};
