import { announceAtom } from '@/stores/announcer';
import { audioOwnerAtom } from '@/stores/audio';

import { createTestTablet } from '../support/createTestTablet';

async function createTabletWithEndlessSpeech() {
  const app = await createTestTablet();
  app.services.speechSynthesis.speak.mockReturnValue(new Promise(() => {}));
  jest.useFakeTimers();
  return app;
}

afterEach(() => jest.useRealTimers());

test('an announcement owns the audio while it speaks', async () => {
  const { store } = await createTabletWithEndlessSpeech();

  void store.set(announceAtom, { text: 'Hello' });

  expect(store.get(audioOwnerAtom)).toBe('announcement');
});

test('speech that never finishes releases the audio after a timeout', async () => {
  const { store } = await createTabletWithEndlessSpeech();

  void store.set(announceAtom, { text: 'Hello' });
  await jest.runAllTimersAsync();

  expect(store.get(audioOwnerAtom)).toBeNull();
});

test('an announcement replaced during its chime is not spoken', async () => {
  const { store, services } = await createTestTablet();

  await Promise.all([
    store.set(announceAtom, { text: 'First', hasChime: true }),
    store.set(announceAtom, { text: 'Second' }),
  ]);

  expect(services.speechSynthesis.speak.mock.calls).toEqual([['Second']]);
});
