import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { expect } from '@playwright/test';

import { getDatabaseUrl, SERVER_DIRECTORY, SERVER_PYTHON } from '../../dev/runner/paths';

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export interface ApiServerOptions {
  /** Appended to the name of the database in DATABASE_URL. */
  databaseSuffix: string;
  environment?: Record<string, string>;
  isSeeded?: boolean;
  /** The clock's first value. The sample data is dated relative to it. */
  startTime?: string;
}

/** The real server, started through its dev entry on a database of its own. */
export class ApiServer {
  readonly url: string;
  private process: ChildProcess | undefined;

  private constructor(
    private readonly port: number,
    private readonly options: ApiServerOptions,
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  /** Starts a server on an emptied database. */
  static async launch(options: ApiServerOptions): Promise<ApiServer> {
    const server = new ApiServer(await findFreePort(), options);
    const clockFlags = options.startTime ? ['--start-time', options.startTime] : [];
    await server.start(['--reset', ...clockFlags]);
    return server;
  }

  async start(flags: string[] = []): Promise<void> {
    const { databaseSuffix, environment, isSeeded } = this.options;
    const databaseUrl = new URL(getDatabaseUrl());
    databaseUrl.pathname += `_${databaseSuffix}`;
    const seedFlags = isSeeded ? [] : ['--no-seed'];
    this.process = spawn(
      SERVER_PYTHON,
      ['-m', 'dev', '--port', String(this.port), ...seedFlags, ...flags],
      {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, DATABASE_URL: databaseUrl.href, ...environment },
        stdio: ['ignore', 'ignore', 'inherit'],
      },
    );
    const checkHealth = () =>
      fetch(`${this.url}/health`).then(
        ({ ok }) => ok,
        () => false,
      );
    await expect.poll(checkHealth, { timeout: 90_000, intervals: [200] }).toBe(true);
  }

  /** Kills the process without a shutdown, as a crash would. */
  async stop(): Promise<void> {
    if (this.process?.exitCode !== null || this.process.signalCode !== null) return;
    this.process.kill('SIGKILL');
    await once(this.process, 'exit');
  }

  /** Sends a JSON request, and throws unless the reply is a success. */
  async request<Reply>(
    method: string,
    path: string,
    body?: object,
    token?: string,
  ): Promise<Reply> {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Reply;
  }
}
