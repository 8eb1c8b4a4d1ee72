import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { join } from 'node:path';

import { expect } from '@playwright/test';
import which from 'which';

import { findFreePort } from './apiServer';

function isListening(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** Starts coturn on loopback. `environment` holds the API server's settings for it. */
export async function launchTurnServer(stateDirectory: string) {
  const port = await findFreePort();
  const secret = randomUUID();
  const flags = [
    '-n',
    '--listening-ip=127.0.0.1',
    '--relay-ip=127.0.0.1',
    `--listening-port=${port}`,
    '--allow-loopback-peers',
    '--use-auth-secret',
    `--static-auth-secret=${secret}`,
    '--realm=kinlight.test',
    '--no-tls',
    '--no-dtls',
    '--no-cli',
    '--log-file=stdout',
    `--userdb=${join(stateDirectory, 'users.db')}`,
    `--pidfile=${join(stateDirectory, 'turnserver.pid')}`,
  ];
  let turnProcess: ChildProcess | undefined;

  async function start() {
    turnProcess = spawn(await which('turnserver'), flags, { stdio: 'ignore' });
    await expect.poll(() => isListening(port)).toBe(true);
  }

  /** Kills the process, which loses every relay allocation. */
  async function stop() {
    if (turnProcess?.kill('SIGKILL')) await once(turnProcess, 'exit');
  }

  await start();
  const environment = { TURN_URLS: `turn:127.0.0.1:${port}`, TURN_SECRET: secret };
  return { environment, start, stop };
}

export type TurnServer = Awaited<ReturnType<typeof launchTurnServer>>;
