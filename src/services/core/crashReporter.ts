import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from './types';

/** An error's message can quote the value that caused it, so only its class and stack are sent. */
function redactErrorMessages(event: Event): void {
  for (const error of event.errors) error.errorMessage = '';
}

/** Starts Bugsnag, or reports nothing when `apiKey` is not set. */
export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return { reportError: () => undefined };
  Bugsnag.start({
    apiKey,
    // Console, request and error breadcrumbs can hold message text and health answers.
    enabledBreadcrumbTypes: ['state', 'navigation'],
    onError: redactErrorMessages,
  });
  return {
    reportError: (error) =>
      Bugsnag.notify(error instanceof Error ? error : new Error('Not an Error')),
  };
}
