import type { SettingsRead } from '@/apis/generated';

export const HOME_MESSAGE_MAX_LENGTH = 200;

type HomeMessageSettings = Pick<SettingsRead, 'home_message' | 'home_message_ends_on'>;

/** The end date is the last day on which the message is shown. `today` is YYYY-MM-DD. */
export function isHomeMessageShown(settings: HomeMessageSettings, today: string): boolean {
  const endDate = settings.home_message_ends_on;
  return Boolean(settings.home_message) && (!endDate || today <= endDate);
}
