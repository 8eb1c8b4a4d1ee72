import path from 'node:path';

const DEFAULT_DATABASE_URL = 'postgresql://postgres@localhost:5432/kinlight';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

export const SERVER_PYTHON = path.join(
  SERVER_DIRECTORY,
  process.platform === 'win32' ? '.venv/Scripts/python.exe' : '.venv/bin/python',
);

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}
