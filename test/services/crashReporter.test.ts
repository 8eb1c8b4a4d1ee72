import Bugsnag from '@bugsnag/expo';

import { startCrashReporter } from '@/services/core/crashReporter';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn() }));

const BugsnagEvent = jest.requireActual('@bugsnag/core/event');

function startWithKey() {
  startCrashReporter('key');
  return (Bugsnag.start as jest.Mock).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('without a key nothing is started', () => {
  startCrashReporter(undefined);

  expect(Bugsnag.start).not.toHaveBeenCalled();
});

test('only breadcrumbs without user text are kept', () => {
  expect(startWithKey().enabledBreadcrumbTypes).toEqual(['state', 'navigation']);
});

test('a launch is not reported', () => {
  expect(startWithKey().autoTrackSessions).toBe(false);
});

// The last two arguments are what Bugsnag's own handlers pass to `Event.create`.
test.each([
  ["an error's message", new Error('pain 9'), true, 'notify()'],
  ["an error's cause", new Error('', { cause: { body: 'pain 9' } }), true, 'notify()'],
  ['a rejection value', 'pain 9', false, 'promise rejection tracking'],
  ['a thrown object', { body: 'pain 9' }, true, 'ErrorUtils globalHandler'],
])('%s is removed before it is sent', (_name, thrownValue, toleratesNonErrors, component) => {
  const event = BugsnagEvent.create(thrownValue, toleratesNonErrors, undefined, component);
  expect(JSON.stringify(event)).toContain('pain 9');

  startWithKey().onError(event);

  expect(JSON.stringify(event)).not.toContain('pain 9');
});

test('an unreadable secure store does not stop the launch', () => {
  jest.mocked(Bugsnag.start).mockImplementationOnce(() => {
    throw new Error('Could not decrypt the value');
  });

  expect(() => startCrashReporter('key')).not.toThrow();
});
