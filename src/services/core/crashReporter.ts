import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from './types';

const DISABLED_REPORTER: CrashReporter = { reportError: () => undefined };

/** Where Bugsnag attaches a thrown value, a rejection or a cause that is not an `Error`. */
const THROWN_VALUE_SECTIONS = [
  'ErrorUtils globalHandler',
  'promise rejection tracking',
  'error cause',
];

/** A message or a thrown value can hold user text, so only an error's class and stack are sent. */
function redactEvent(event: Event): void {
  for (const error of event.errors) error.errorMessage = '';
  for (const section of THROWN_VALUE_SECTIONS) event.clearMetadata(section);
}

/** Starts Bugsnag, or reports nothing when `apiKey` is not set or Bugsnag cannot start. */
export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return DISABLED_REPORTER;
  try {
    Bugsnag.start({
      apiKey,
      // Console, request and error breadcrumbs can hold message text and health answers.
      enabledBreadcrumbTypes: ['state', 'navigation'],
      // A session would report each launch, with or without an error.
      autoTrackSessions: false,
      onError: redactEvent,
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
