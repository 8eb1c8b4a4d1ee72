import { resolveAskedDate } from '@/domain/voice/spokenTime';

const context = { now: Date.parse('2027-03-01T14:00:00Z'), timezone: 'America/New_York' };

test.each(['Columbus Day', 'Xmas', "Mother's Day"])('%s is not taken for today', (holiday) => {
  expect(resolveAskedDate(`What is on my calendar for ${holiday}?`, context)).toBeNull();
});
