import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from './types';

const DISABLED_REPORTER: CrashReporter = { reportError: () => undefined };

/** An error's message can quote the value that caused it, so only its class and stack are sent. */
function redactErrorMessages(event: Event): void {
  for (const error of event.errors) error.errorMessage = '';
}

/** Starts Bugsnag, or reports nothing when `apiKey` is not set or Bugsnag cannot start. */
export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return DISABLED_REPORTER;
  try {
    Bugsnag.start({
      apiKey,
      // Console, request and error breadcrumbs can hold message text and health answers.
      enabledBreadcrumbTypes: ['state', 'navigation'],
      onError: redactErrorMessages,
    });
  } catch {
    // Bugsnag reads its device ID from the secure store, whose failure must not stop the app.
    return DISABLED_REPORTER;
  }
  return {
    reportError: (error) =>
      Bugsnag.notify(error instanceof Error ? error : new Error('Not an Error')),
  };
}
