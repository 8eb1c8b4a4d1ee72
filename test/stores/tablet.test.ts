import { chooseScreenAtom, idleStateAtom, recordTouchAtom } from '@/stores/activity';
import { enabledFeaturesAtom } from '@/stores/tablet';

import { createTestTablet, FREE_FEATURES } from '../support/createTestTablet';

test('an offline tablet drops Plus features when Plus expires', async () => {
  const app = await createTestTablet({ device: { plus_expires_at: '2027-01-12T00:00:00Z' } });

  await app.setTime('2027-01-12T00:00:00Z');

  expect(app.store.get(enabledFeaturesAtom)).toEqual(FREE_FEATURES);
});

test('a touch does not reopen a screen that closed while idle', async () => {
  const app = await createTestTablet();
  app.store.set(chooseScreenAtom, 'photos');
  await app.setTime('2027-01-11T16:00:00Z');

  app.store.set(recordTouchAtom);

  expect(app.store.get(idleStateAtom).chosenScreen).toBeNull();
});
