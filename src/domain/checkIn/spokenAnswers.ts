import {
  MAX_PAIN_SCORE,
  type Activity,
  type CheckInAnswers,
  type CheckInQuestion,
} from './questions';

/** Tried in order, so a negated phrase must precede the word that it negates. */
type PhraseTable<Value> = [pattern: RegExp, value: Value][];

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');
const UNSURE_PATTERN =
  /\b(not sure|unsure|(dont|do not|cant|cannot) (know|remember|recall|say)|no idea|maybe|i think|might have|skip)\b/;
const NEGATION_PATTERN = /\b(no|not|never|didnt|dont|havent|isnt|wasnt|cant|couldnt)\b/;

/** Longer speech is room conversation, and a unit of time marks a command such as a timer. */
const MAX_ANSWER_WORD_COUNT = 8;
const TIME_UNIT_PATTERN = /\b(seconds?|minutes?|hours?|oclock)\b/;
const GREETING_PATTERN = /\bgood (morning|afternoon|evening|night)\b/;
const OMITTED_MEAL_PATTERN = /\b(skipped|missed|forgot|except)\b/;
const COURTESY_PATTERN = /\b(hey sunny|sunny|thank you|thanks|please)\b/g;

// Only a whole utterance counts: "I have a question" must never read as medication taken.
const MEDICATION_OBJECT =
  '( (it|them|my (pills?|medicine|medications?|meds)))?( (already|today|yet|this morning))?';
const TAKEN_PATTERN = new RegExp(
  `^(yes|yeah|yep)$|^((yes|yeah|yep) )?(i did|i have|i (already )?took|(i have|ive) taken)${MEDICATION_OBJECT}$`,
);
const NOT_TAKEN_PATTERN = new RegExp(
  `^(no|nope)$|^((no|nope) )?(not yet|not today|i forgot|i (didnt|did not|havent|have not)( taken?)?)${MEDICATION_OBJECT}$`,
);

const MOOD_PHRASES: PhraseTable<number> = [
  [/\bnot (so |too |that )?bad\b/, 3],
  [/\b(not|dont feel) (feeling )?(so |too |very )?(good|great|well|happy|okay|ok|fine)\b/, 2],
  [/\b((very|really|so) (sad|bad|low|down)|terrible|awful|miserable|horrible)\b/, 1],
  [/\b(sad|bad|low|down|lonely|unhappy)\b/, 2],
  [/\b((very|really) (good|happy|well)|great|wonderful|excellent|fantastic)\b/, 5],
  [/\b(okay|ok|all right|alright|so so|fine)\b/, 3],
  [/\b(good|happy)\b/, 4],
];
const PAIN_PHRASES: PhraseTable<number> = [
  [/\bnot (too |that |very )?(much|bad|a lot)\b/, 2],
  [
    /^no( more)?$|\b(none|no pain|no more pain|not in (any )?pain|dont have any|nothing hurts)\b/,
    0,
  ],
  [/\b(worst|unbearable|excruciating)\b/, 10],
  [/\b(a lot|lots|severe|terrible|awful|(very|really) bad)\b/, 8],
  [/\b(more|quite a bit|bad)\b/, 6],
  [/\b(a little|a bit|slight|mild)\b/, 2],
  [/\b(some|moderate)\b/, 4],
];
/** How far a spoken score may lie from the phrase that accompanies it: one face on the scale. */
const PAIN_SCORE_TOLERANCE = 2;
const ACTIVITY_PHRASES: PhraseTable<Activity> = [
  [/\b(nothing|not much|rest(ed|ing)?|nap(ped)?|slept|tv|television)\b/, 'Resting'],
  [/\b(walk(ed|ing)?|stroll)\b/, 'A walk'],
  [/\b(exercised?|exercises|yoga|stretch(ed|ing|es)|swim(ming)?|swam)\b/, 'Exercise'],
  [/\b(visit(ed|ors?)?|came (over|by))\b/, 'A visit'],
  [/\b(hobby|read(ing)?|garden(ing)?|knit(ting)?|puzzles?|paint(ed|ing)|cards)\b/, 'A hobby'],
];

/** A leading "no" is a correction ("no, eight"), and negates nothing. */
function hasNegation(text: string): boolean {
  return NEGATION_PATTERN.test(text.replace(/^no\b/, ''));
}

/** A negation that the matched phrase does not account for ("not sad") makes it no answer. */
function matchPhrase<Value>(text: string, phrases: PhraseTable<Value>): Value | undefined {
  const match = phrases.find(([pattern]) => pattern.test(text));
  if (!match) return undefined;
  const [pattern, value] = match;
  return hasNegation(text.replace(pattern, '')) ? undefined : value;
}

/** Returns the only number in `text`, unless it exceeds `maximum`. */
function parseNumber(text: string, maximum: number): number | undefined {
  const [number, ...otherNumbers] = text
    .replace(/\bout of (ten|10)\b/, '')
    .split(' ')
    .map((word) => (/^\d+$/.test(word) ? Number(word) : NUMBER_WORDS.indexOf(word)))
    .filter((value) => value >= 0);
  return number !== undefined && number <= maximum && otherNumbers.length === 0
    ? number
    : undefined;
}

function parseMedication(text: string): boolean | undefined {
  if (TAKEN_PATTERN.test(text)) return true;
  return NOT_TAKEN_PATTERN.test(text) ? false : undefined;
}

function parseMeals(text: string): number | undefined {
  if (/^(none|nothing|no meals|i havent eaten)( yet| today)?$/.test(text)) return 0;
  if (NEGATION_PATTERN.test(text) || OMITTED_MEAL_PATTERN.test(text)) return undefined;
  const mealNames = new Set(text.match(/\b(breakfast|lunch|dinner|supper)\b/g));
  return mealNames.size > 0 ? mealNames.size : parseNumber(text, 5);
}

/** A score outranks a phrase that agrees with it. One that disagrees may count something else. */
function parsePain(text: string): number | undefined {
  const phraseScore = matchPhrase(text, PAIN_PHRASES);
  const spokenScore = parseNumber(text, MAX_PAIN_SCORE);
  if (spokenScore === undefined) return phraseScore;
  if (/\bthan\b/.test(text)) return undefined;
  if (phraseScore === undefined) return hasNegation(text) ? undefined : spokenScore;
  return Math.abs(spokenScore - phraseScore) <= PAIN_SCORE_TOLERANCE ? spokenScore : undefined;
}

const PARSERS: { [Question in CheckInQuestion]: (text: string) => CheckInAnswers[Question] } = {
  medication: parseMedication,
  meals: parseMeals,
  mood: (text) => matchPhrase(text.replace(GREETING_PATTERN, ''), MOOD_PHRASES),
  pain: parsePain,
  activity: (text) => matchPhrase(text, ACTIVITY_PHRASES),
};

/** Returns the answer in `transcript`, or undefined when it is unclear: a guess could mislead. */
export function parseSpokenAnswer(
  question: CheckInQuestion,
  transcript: string,
): CheckInAnswers | undefined {
  const text = transcript
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(COURTESY_PATTERN, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
  if (text.split(' ').length > MAX_ANSWER_WORD_COUNT || TIME_UNIT_PATTERN.test(text))
    return undefined;
  const value = UNSURE_PATTERN.test(text) ? null : PARSERS[question](text);
  return value === undefined ? undefined : { [question]: value };
}
