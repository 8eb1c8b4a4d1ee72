import { z } from 'zod';

import { personNameSchema } from '../account/schemas';

export const tabletDetailsSchema = z.object({
  recipient_name: personNameSchema,
  timezone: z.string().min(1, 'Choose a time zone.'),
  weather_city: z.string().trim().max(100, 'Use 100 characters or fewer.'),
});

export type TabletDetails = z.infer<typeof tabletDetailsSchema>;

export function pickTabletDetails(tablet: TabletDetails): TabletDetails {
  const { recipient_name, timezone, weather_city } = tablet;
  return { recipient_name, timezone, weather_city };
}

/** Accepts a code in any case, with spaces or hyphens. */
export const pairingCodeSchema = z
  .string()
  .transform((code) => code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
  .pipe(z.string().regex(/^[A-Z0-9]{8}$/, 'Enter the 8 letters and numbers on the tablet.'));

export const pairingFormSchema = z.object({ code: pairingCodeSchema });

/** Formats "ACDE3467" as "ACDE-3467". */
export function formatPairingCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}
