export const MAX_TRACK_TITLE_LENGTH = 80;

const FALLBACK_TITLE = 'Untitled song';

/** Turns a file name such as "03 - Moon_River.mp3" into "Moon River". */
export function deriveTrackTitle(fileName: string): string {
  const title = fileName
    .replace(/\.\w{2,4}$/, '')
    .replace(/[_\s]+/g, ' ')
    .replace(/^(0\d( ?[-.])?|\d\d? ?[-.]) /, '');
  return [...title].slice(0, MAX_TRACK_TITLE_LENGTH).join('').trim() || FALLBACK_TITLE;
}

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[\s,.!?()-]+/)
    .filter(Boolean);
}

/** Returns the first track whose title holds every word of `query`. */
export function findTrack<Track extends { title: string }>(
  tracks: readonly Track[],
  query: string,
): Track | undefined {
  const queryWords = splitWords(query);
  return tracks.find(({ title }) => queryWords.every((word) => splitWords(title).includes(word)));
}

/** Formats a duration as "3:07". */
export function formatTrackTime(durationS: number): string {
  const wholeSeconds = Math.floor(durationS);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
