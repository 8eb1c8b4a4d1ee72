import type { Matcher } from './intents';

export function toWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Words that frame a request, or say when it applies, without adding a subject to it. */
const FUNCTION_WORDS = toWordSet(`
  a an the this that these those some any all every each other another anything something everything
  i me my myself we us our you it there here what which when how whether if and or but so then as am
  is are was were be been being do does did have has had having got will would can could may might
  must shall should not cannot no going supposed suppose able possible about after ago around at
  before between by down during for from in into of off on out over per through till to until up
  with tell telling give giving show showing shows say says saying share let know knowing get check
  find read reads look looking looks see hear state provide inform announce report display list pull
  bring ask asking confirm verify remind help need needing want wanting like love mind wish wonder
  specify identify indicate recite repeat relay mention clue fill enlighten recall learn figure told
  gets trying very speak chance determine calculate lookup search fetch obtain grab according
  possibly honestly anyway wondering curious interested appreciate happen trouble try think forgot
  forget remember idea sure info information details update rundown summary kind sort bit little
  please kindly thanks thank sorry excuse pardon hey hi hello oh ok okay um uh well yes yo dear
  darling ooh er erm quite rather maybe perhaps hoping reckon nearly sunny computer ai alexa siri
  olly go ahead just really quick quickly again also still yet already now right current currently
  present presently moment exact exactly precise precisely actual actually correct getting meant
  come comes today tonight tomorrow yesterday morning afternoon evening night noon midnight day days
  week weeks weekend month months year next last coming upcoming following later soon rest pm oclock
  monday tuesday wednesday thursday friday saturday sunday january february march april june july
  august september october november december jan feb aug sep sept oct nov dec first second third
  fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth
  sixteenth seventeenth eighteenth nineteenth twentieth thirtieth
`);

const NO_WORDS: ReadonlySet<string> = new Set();

function isKnownWord(word: string, topicWords: ReadonlySet<string>): boolean {
  return FUNCTION_WORDS.has(word) || topicWords.has(word) || /^\d/.test(word);
}

/** Returns the words of normalized `text` that are neither function words nor `topicWords`. */
export function listUnknownWords(text: string, topicWords = NO_WORDS): string[] {
  return text.split(' ').filter((word) => word && !isKnownWord(word, topicWords));
}

/** Replaces each unknown word with "_": "what time is it in oslo" gives "what time is it in _". */
export function maskUnknownWords(text: string, topicWords: ReadonlySet<string>): string {
  return text.replace(/\S+/g, (word) => (isKnownWord(word, topicWords) ? word : '_'));
}

interface TopicOptions {
  maxUnknownWordCount?: number;
  /** Unknown words after "in", "for" or "at" name a location and are not counted. */
  allowsLocation?: boolean;
}

/**
 * Matches text that has no subject besides `topicWords`, in any word order. It tells "could I
 * trouble you for the time" from "what time does the bank open".
 */
export function matchTopic(
  topicWords: ReadonlySet<string>,
  { maxUnknownWordCount = 0, allowsLocation = false }: TopicOptions = {},
): Matcher {
  return {
    test(text) {
      const masked = maskUnknownWords(text, topicWords);
      const counted = allowsLocation ? masked.replace(/\b(in|for|at)( the)?( _){1,4}/, '') : masked;
      return counted.split('_').length - 1 <= maxUnknownWordCount;
    },
  };
}
