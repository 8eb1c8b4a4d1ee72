import { z } from 'zod';

import { createPersistedAtom } from '@/stores/persistence';
import { endSessionAtom } from '@/stores/session';

import { createTestServices } from '../services';
import { ACCOUNT_SESSION, createTestApp } from '../support/render';

const countAtom = createPersistedAtom('count', z.number(), 0);

test('a value survives a restart', async () => {
  const app = await createTestApp(null);
  await app.store.set(countAtom, 3);

  const restartedApp = await createTestApp(null, app.services);

  expect(restartedApp.store.get(countAtom)).toBe(3);
});

test('a value is not visible before it is on disk', async () => {
  const { store } = await createTestApp(null);

  void store.set(countAtom, 3);

  expect(store.get(countAtom)).toBe(0);
});

test('concurrent updates each see the one before', async () => {
  const { store } = await createTestApp(null);

  await Promise.all([1, 2, 3].map(() => store.set(countAtom, (count) => count + 1)));

  expect(store.get(countAtom)).toBe(3);
});

test.each(['{"trunc', '"text"'])('the corrupt item %s reads as the initial value', async (item) => {
  const services = createTestServices();
  services.storage.items.set('count', item);

  const { store } = await createTestApp(null, services);

  expect(store.get(countAtom)).toBe(0);
});

test('a value is kept in memory when the disk is full', async () => {
  const { store, services } = await createTestApp(null);
  jest.spyOn(services.storage, 'writeItem').mockRejectedValue(new Error('ENOSPC'));

  await store.set(countAtom, 3);

  expect(store.get(countAtom)).toBe(3);
});

test('a write after the session has ended stores nothing', async () => {
  const { store, services } = await createTestApp(ACCOUNT_SESSION);
  await store.set(endSessionAtom);

  await store.set(countAtom, 3);

  expect(services.storage.items.size).toBe(0);
});
