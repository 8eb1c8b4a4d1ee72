import { replyToUtterance } from '@/domain/voice/dialog/replyToUtterance';
import type { DialogContext, Reply } from '@/domain/voice/dialog/types';

/** Monday, January 11, 2027, 10:00 AM in New York. */
export const NOW = Date.parse('2027-01-11T15:00:00Z');

const DEFAULT_CONTEXT: DialogContext = {
  now: NOW,
  timezone: 'America/New_York',
  recipientName: 'Ruth',
  caregiverName: 'Dana',
  isCompanionEnabled: true,
  occurrences: [],
  meetings: [],
  timers: [],
  weather: null,
  contacts: [
    { account_id: 'dana', display_name: 'Dana' },
    { account_id: 'sarah', display_name: 'Sarah Lee' },
  ],
  familyAnswers: [],
  tracks: [{ title: 'Moon River' }],
  isMusicPlaying: false,
  hasPhotos: true,
  hasVideos: true,
};

export function continueDialog(
  reply: Reply,
  utterance: string,
  context: Partial<DialogContext> = {},
) {
  return replyToUtterance(utterance, reply.question, { ...DEFAULT_CONTEXT, ...context });
}

/** Says each utterance in turn, and returns the reply to the last. */
export function getReply(utterances: string | string[], context: Partial<DialogContext> = {}) {
  return [utterances]
    .flat()
    .reduce<Reply>((reply, utterance) => continueDialog(reply, utterance, context), {});
}
