import { atom } from 'jotai';

import type { RemoteSource } from '@/domain/media/types';

import { servicesAtom } from './services';
import { authTokenAtom } from './session';

/** Returns a function that builds the authorized source of `/media` followed by `segments`. */
export const buildMediaSourceAtom = atom((get) => {
  const { apiUrl } = get(servicesAtom);
  const headers = { Authorization: `Bearer ${get(authTokenAtom) ?? ''}` };
  return (...segments: string[]): RemoteSource => ({
    uri: [apiUrl, 'media', ...segments].join('/'),
    headers,
  });
});
