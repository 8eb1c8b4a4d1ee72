import { execFileSync } from 'node:child_process';

import { expect, type Locator, type Page } from '@playwright/test';

import type { MediaRead, PhotoRead } from '@/apis/generated';

import { SERVER_DIRECTORY, SERVER_PYTHON } from '../../dev/runner/paths';
import type { ApiServer } from './apiServer';
import type { TestFamily } from './fixtures';

const SCENE_NAMES = ['mountain_lake', 'lighthouse', 'farm', 'balloon', 'winter_cabin'];

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const generatedFiles = new Map<string, Buffer>();

/** Evaluates a Python `expression` over the seed's generators, which yields an in-memory file. */
function generateFile(expression: string): Buffer {
  const script = `import sys; from dev.seed import pictures, tunes; sys.stdout.buffer.write(${expression}.getvalue())`;
  const buffer =
    generatedFiles.get(expression) ??
    execFileSync(SERVER_PYTHON, ['-c', script], { cwd: SERVER_DIRECTORY, maxBuffer: Infinity });
  generatedFiles.set(expression, buffer);
  return buffer;
}

export function createPictureFile(index: number): TestFile {
  const scene = SCENE_NAMES[index % SCENE_NAMES.length];
  const buffer = generateFile(`pictures.encode_jpeg(pictures.draw_${scene}())`);
  return { name: `${scene}.jpg`, mimeType: 'image/jpeg', buffer };
}

export function createSongFile(name: string): TestFile {
  const buffer = generateFile('tunes.synthesize_wav(tunes.ODE_TO_JOY)');
  return { name, mimeType: 'audio/wav', buffer };
}

export async function uploadFile(
  api: ApiServer,
  family: TestFamily,
  file: TestFile,
): Promise<string> {
  const body = new FormData();
  body.set('tablet_id', family.tabletId);
  body.set('file', new Blob([new Uint8Array(file.buffer)], { type: file.mimeType }), file.name);
  const headers = { Authorization: `Bearer ${family.owner.token}` };
  const response = await fetch(`${api.url}/media`, { method: 'POST', headers, body });
  expect(response.status).toBe(201);
  return ((await response.json()) as MediaRead).media_key;
}

/** Adds one photo per caption. The slideshow's order is that of `captions`. */
export async function addPhotos(
  api: ApiServer,
  family: TestFamily,
  captions: string[],
): Promise<PhotoRead[]> {
  const photos: PhotoRead[] = [];
  for (const [index, caption] of [...captions.entries()].reverse()) {
    const body = { caption, media_key: await uploadFile(api, family, createPictureFile(index)) };
    photos.unshift(await family.owner.request('POST', `/tablets/${family.tabletId}/photos`, body));
  }
  return photos;
}

export async function addTrack(api: ApiServer, family: TestFamily, title: string): Promise<void> {
  const body = { title, media_key: await uploadFile(api, family, createSongFile('song.wav')) };
  await family.owner.request('POST', `/tablets/${family.tabletId}/tracks`, body);
}

export async function openLibrary(phone: Page, name: 'Photos' | 'Music'): Promise<void> {
  await phone.getByRole('button', { name: /^Ruth,/ }).click();
  await phone.getByRole('button', { name, exact: true }).click();
}

export async function chooseFiles(
  phone: Page,
  buttonName: string,
  files: TestFile[],
): Promise<void> {
  const fileChooser = phone.waitForEvent('filechooser');
  await phone.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(files);
}

export function getPhotoTiles(phone: Page): Locator {
  return phone.getByRole('button', { name: /^Photo \d/ });
}

/** Waits until the photo with `caption` has loaded and faded in on the tablet. */
export async function waitForSlide(tablet: Page, caption: string): Promise<void> {
  const slide = tablet.getByTestId('photo-slide').filter({ has: tablet.getByAltText(caption) });
  await expect(slide).toHaveCSS('opacity', '1', { timeout: 40_000 });
}

export function countCachedPhotos(tablet: Page): Promise<number> {
  return tablet.evaluate('window.kinlight.media.countCachedPhotos()');
}
