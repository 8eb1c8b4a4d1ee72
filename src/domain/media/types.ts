import { z } from 'zod';

export const mediaKindSchema = z.enum(['image', 'video', 'audio']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

/** A file as a picker returns it. The system may delete `uri` at any time. */
export interface PickedMedia {
  uri: string;
  kind: MediaKind;
  name: string;
  durationS?: number;
}

/**
 * A compressed copy in app storage that survives restarts. It holds a file name, not a URI,
 * because iOS changes the path of the app's container on update.
 */
export const stagedMediaSchema = z.object({
  fileName: z.string(),
  kind: mediaKindSchema,
  name: z.string(),
});
export type StagedMedia = z.infer<typeof stagedMediaSchema>;

/** A file on the server, with the headers that authorize the request. */
export interface RemoteSource {
  uri: string;
  headers: Record<string, string>;
}
