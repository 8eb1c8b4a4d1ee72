import { endSessionAtom, loadAuthTokenAtom, sessionAtom } from '@/stores/session';

import { createTestApp, DEVICE_SESSION } from '../support/render';

async function restartWithLockedTokenStore() {
  const { services } = await createTestApp(DEVICE_SESSION);
  jest
    .spyOn(services.tokenStore, 'readToken')
    .mockRejectedValueOnce(new Error('Keychain is locked'));
  return createTestApp(null, services);
}

test('a failed read of the secure store leaves the tablet paired', async () => {
  const { store } = await restartWithLockedTokenStore();

  expect(store.get(sessionAtom)).toEqual(DEVICE_SESSION);
});

test('the token is read again after a failed read', async () => {
  const { store } = await restartWithLockedTokenStore();

  expect(await store.set(loadAuthTokenAtom)).toBe('test-token');
});

test('corrupt storage leaves the tablet paired', async () => {
  const { services } = await createTestApp(DEVICE_SESSION);
  services.storage.items.set('session', '\u0000');

  const { store } = await createTestApp(null, services);

  expect(store.get(sessionAtom)).toEqual(DEVICE_SESSION);
});

test('corrupt credentials do not keep requests from being sent', async () => {
  const { services } = await createTestApp(DEVICE_SESSION);
  await services.tokenStore.writeToken('{"trunc');

  const { store } = await createTestApp(null, services);

  expect(await store.set(loadAuthTokenAtom)).toBeNull();
});

test('the end of a session deletes the files that were shared', async () => {
  const { services, store } = await createTestApp(DEVICE_SESSION);

  await store.set(endSessionAtom);

  expect(services.fileSharing.deleteSharedFiles).toHaveBeenCalledTimes(1);
});

test('the end of a session deletes the notifications', async () => {
  const { services, store } = await createTestApp(DEVICE_SESSION);

  await store.set(endSessionAtom);

  expect(services.localNotifications.deleteAllNotifications).toHaveBeenCalledTimes(1);
});
