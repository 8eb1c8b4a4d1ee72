import { randomUUID } from 'node:crypto';

import type { PhotoRead, TrackRead } from '@/apis/generated';

import { TABLET_ID } from '../support/render';
import { mockRoute } from './server';

export const PHOTOS_PATH = `/tablets/${TABLET_ID}/photos`;
export const TRACKS_PATH = `/tablets/${TABLET_ID}/tracks`;

/** Each photo's media key is its caption. */
export function buildPhotos(...captions: string[]): PhotoRead[] {
  return captions.map((caption, position) => ({
    id: randomUUID(),
    media_key: caption,
    caption,
    position,
    created_at: '2026-06-01T12:00:00Z',
  }));
}

/** Each track's media key is its title. */
export function buildTracks(...titles: string[]): TrackRead[] {
  return titles.map((title) => ({ id: randomUUID(), media_key: title, title, duration_s: 200 }));
}

export function mockPhotoList(photos: PhotoRead[]) {
  mockRoute('get', PHOTOS_PATH, { items: photos, total_count: photos.length, next_cursor: null });
}

export function mockRecentPhotos(photos: PhotoRead[], totalCount = photos.length) {
  mockRoute('get', `${PHOTOS_PATH}/recent`, { items: photos, total_count: totalCount });
}
