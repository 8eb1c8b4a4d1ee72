import { spawnSync } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

import concurrently from 'concurrently';

import { getDatabaseUrl, SERVER_DIRECTORY, SERVER_PYTHON } from './paths';

const POLL_INTERVAL_MS = 500;

const apiHost = process.env.API_HOST ?? '127.0.0.1';
const apiPort = process.env.API_PORT ?? '8000';
const appPort = process.env.APP_PORT ?? '8081';
const apiUrl = `http://${process.env.API_HOST ?? 'localhost'}:${apiPort}`;
const appUrl = `http://localhost:${appPort}`;

async function waitForServer(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function printAddresses(): Promise<void> {
  await Promise.all([waitForServer(`${apiUrl}/health`), waitForServer(`${appUrl}/status`)]);
  console.log(`
Kinlight is running. Open each in its own tab; Ctrl-C stops everything.

  Phone      ${appUrl}/?device=phone
  Tablet     ${appUrl}/?device=tablet
  Dev tools  ${apiUrl}/dev  (sign-in codes, test logins, the clock)
`);
}

if (spawnSync(SERVER_PYTHON, ['-c', 'import kinlight, aiosmtpd']).status !== 0) {
  console.error("The server's packages are missing: run `poetry -C server install` first.");
  process.exit(1);
}

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `"${SERVER_PYTHON}" -m dev --host ${apiHost} --port ${apiPort} --app-url ${appUrl}`,
      cwd: SERVER_DIRECTORY,
      env: { DATABASE_URL: getDatabaseUrl(), PYTHONUNBUFFERED: '1' },
    },
    {
      name: 'app',
      command: `expo start dev --web --port ${appPort}`,
      env: { EXPO_PUBLIC_API_URL: apiUrl, BROWSER: 'none', EXPO_OFFLINE: '1' },
    },
  ],
  { prefix: 'name', killOthersOn: ['success', 'failure'] },
);

void printAddresses();
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
