export const WAKE_PHRASE = 'Hey Sunny';

const GREETING = '(?:hey|hay|hi|hello|ok|okay|hei|heh)';
/** The name and what recognizers commonly write for it. */
const NAME = '(?:s[uo]nn?(?:y|ie|i|ey|ee)|sunday|sandy|sony)';
/** Without a greeting, only the name's own spellings count, and only as the first word. */
const WAKE_PATTERN = new RegExp(
  `(?:\\b${GREETING}[\\s,.!-]*${NAME}|^\\W*(?:(?:a|eh|he)[\\s,]+)?s[uo]nny(?!\\s+(?:and|day|days|skies|side|with|weather|spells|today|tomorrow)\\b))\\b[\\s,.!?:-]*`,
  'i',
);

/**
 * Returns the text after the wake phrase: an empty string when `transcript` ends with it, and
 * null when `transcript` does not contain it.
 */
export function extractWakeCommand(transcript: string): string | null {
  const match = WAKE_PATTERN.exec(transcript);
  return match ? transcript.slice(match.index + match[0].length).trim() : null;
}

/** Whether `transcript` has Sunny's name anywhere, as in "Help me, Sunny". */
export function mentionsWakeName(transcript: string): boolean {
  return /\bs[uo]nny\b/i.test(transcript);
}
