import Bugsnag from '@bugsnag/expo';

import { startCrashReporter } from '@/services/core/crashReporter';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn() }));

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

test("an error's message is removed before it is sent", () => {
  const event = { errors: [{ errorMessage: 'Invalid value "pain 9"' }] };

  startWithKey().onError(event);

  expect(event.errors).toEqual([{ errorMessage: '' }]);
});

test('an unreadable secure store does not stop the launch', () => {
  jest.mocked(Bugsnag.start).mockImplementationOnce(() => {
    throw new Error('Could not decrypt the value');
  });

  expect(() => startCrashReporter('key')).not.toThrow();
});
