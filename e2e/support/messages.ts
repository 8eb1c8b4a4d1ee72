import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { MessageCreate, MessageRead, SettingsUpdate } from '@/apis/generated';

import { SERVER_DIRECTORY, SERVER_PYTHON } from '../../dev/runner/paths';
import type { TestFamily } from './fixtures';
import type { TestFile } from './media';

export function postMessage(
  { owner, tabletId }: TestFamily,
  fields: Partial<MessageCreate>,
): Promise<MessageRead> {
  const body = { id: randomUUID(), kind: 'text', ...fields };
  return owner.request('POST', `/tablets/${tabletId}/messages`, body);
}

export function changeSettings({ owner, tabletId }: TestFamily, changes: SettingsUpdate) {
  return owner.request('PATCH', `/tablets/${tabletId}/settings`, changes);
}

export async function openTabletPage(phone: Page, name: 'Messages' | 'Settings'): Promise<void> {
  await phone.getByRole('button', { name: /^Ruth,/ }).click();
  await phone.getByRole('button', { name, exact: true }).click();
}

export async function sendText(phone: Page, text: string): Promise<void> {
  await phone.getByRole('textbox', { name: 'Message' }).fill(text);
  await phone.getByRole('button', { name: 'Send', exact: true }).click();
}

/** A two-second MP4. */
export function createVideoFile(): TestFile {
  const script =
    'import sys; from tests.media.files import create_video; sys.stdout.buffer.write(create_video())';
  const buffer = execFileSync(SERVER_PYTHON, ['-c', script], { cwd: SERVER_DIRECTORY });
  return { name: 'hello.mp4', mimeType: 'video/mp4', buffer };
}
