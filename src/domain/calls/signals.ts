import { z } from 'zod';

export const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});

/**
 * A WebRTC negotiation message. `revision` numbers the offer that the message belongs to, because
 * the server relays messages concurrently and an ICE restart makes earlier ones obsolete.
 */
export const peerSignalSchema = z.union([
  z.object({ type: z.enum(['offer', 'answer']), revision: z.number(), sdp: z.string() }),
  z.object({
    type: z.literal('candidate'),
    revision: z.number(),
    candidate: z.string(),
    sdp_mid: z.string().nullable(),
    sdp_m_line_index: z.number().nullable(),
  }),
]);

const mediaSignalSchema = z.object({
  type: z.literal('media'),
  is_microphone_on: z.boolean(),
  is_camera_on: z.boolean(),
});

export const callSignalSchema = z.union([peerSignalSchema, mediaSignalSchema]);

export type IceServer = z.infer<typeof iceServerSchema>;
export type PeerSignal = z.infer<typeof peerSignalSchema>;
export type CandidateSignal = Extract<PeerSignal, { type: 'candidate' }>;
export type CallSignal = z.infer<typeof callSignalSchema>;
