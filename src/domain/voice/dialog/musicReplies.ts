import { findTrack } from '../../music/tracks';
import { normalizeUtterance } from '../normalizeUtterance';
import { MUSIC_WORDS } from '../rules/mediaRules';
import { listUnknownWords } from '../vocabulary';
import type { DialogContext, Reply } from './types';

const REQUEST_VERB =
  /^.*?\b(?:play(?:ing)?|hear|listen(?:ing)? to|(?:put|turn) on|start|shuffle)\b/i;
/** Words that ask for music without naming any. */
const GENERIC_WORDS =
  /\b(?:playing|music|songs?|tunes?|playlist|radio|something|anything|favorite|nice|little|some|any|an?|the|my|me|us|called|please|for|now|again|on|up|thanks)\b|[,.?!"]/gi;

export function replyToPlayMusic(
  utterance: string,
  { tracks, caregiverName }: DialogContext,
): Reply {
  if (tracks.length === 0) {
    return { text: `There's no music on this tablet yet. ${caregiverName} can add some.` };
  }
  const request = REQUEST_VERB.test(utterance)
    ? utterance.replace(REQUEST_VERB, '')
    : listUnknownWords(normalizeUtterance(utterance), MUSIC_WORDS).join(' ');
  const fullQuery = request.replace(GENERIC_WORDS, '').trim();
  // A track's title seldom names its artist.
  const query = [fullQuery, fullQuery.replace(/(?<=\w) +by .*/i, '')].find((candidate) =>
    findTrack(tracks, candidate),
  );
  if (query !== undefined) return { handoff: { target: 'music', query } };
  return {
    text: "I can't find that one. I can play the music that your family added.",
    suggestions: ['Play my music'],
  };
}
