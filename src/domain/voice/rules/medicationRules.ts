import type { IntentRule } from '../intents';
import { matchAny, matchEither, matchRequest } from '../patterns';
import { matchTopic, toWordSet } from '../vocabulary';
import { MISSPELLED_DRUG_NAME } from './drugNames';
import { HEALTH_COMPLAINT, MEDICATION, POSSIBLE_DRUG_NAME, VACCINE } from './medicationVocabulary';

const REMINDER_OR_TIMER_REQUEST = matchAny(
  'remind(?:ed)? (?:me )?(?:to|about|that|at|in|every)',
  'reminder',
  'timer',
  'let me forget',
);

/** Questions about a medication as merchandise, whose answer is not advice. */
const PRICE_OR_MAKER_QUESTION = matchRequest(
  '(?:who|(?:what|which) company) (?:discovered|invented|makes|manufactures|sells)',
  'what is the (?:price|cost) of|where (?:can|do) i buy|why (?:is|are) \\w+ so expensive',
  'how much (?:does|do|will) (?:\\w+ ){1,3}cost',
);

/** Objects of "take" and "use" that are not medication. */
const EVERYDAY_OBJECT = matchAny(
  '(?:take|taking|use|using|get) (?:an?|my(?! (?:\\w+ )?(?:vitamin|iron|calcium))|the|your|some|out|off(?! of)|up|down|back|care|part|apart|me|you|him|her|them|over|on|in|to|for|from|place|rid)',
  '(?:it|that|this) take',
  'does an? (?:\\w+ ){1,3}take|days? off|social security|selfies?|loans?|credit|cards?|cash',
  'requests?|camping|food have',
  '(?:is|are) (?:there )?in an?',
  'pictures?|photos?|notes|screenshots?|classes|lessons|tests?|exams?|trip|vacation|bus|train',
  'flight|plane|route|road|take food',
);

/** Words of a question about amount, timing or combination, besides the product's name. */
const USAGE_WORDS = toWordSet(`
  much many often long fast best usual normal recommended average highest lowest max maximum minimum
  amount course length duration treatment rate time times daily weekly hours apart eat eating drink
  drinking food foods meal meals water milk juice coffee tea alcohol wine beer grapefruit adult
  adults senior seniors elderly woman women man men child children person cut half split push liters
  units drops sprays shots cc ml teaspoons grams iu taken needed consume bed
`);

/** These precede the commands, so that no other word in a dosing question can start one. */
export const MEDICATION_RULES: readonly IntentRule[] = [
  {
    name: 'whether a dose was taken',
    intent: 'get_medication_record',
    required: [
      matchAny(MEDICATION.source, 'dose', 'tablet'),
      matchAny(
        '(?:did|have) i (?:already |not |ever )?(?:take|taken|took|have|had|miss|missed|forget|remember)',
        '(?:if|whether) i (?:have |already )*(?:took|taken|had)',
        'when (?:did i|was my) last',
        '^i (?:have |already |just )*(?:took|taken|had) my',
      ),
    ],
    excluded: [matchAny('should', 'can i', 'how do i', 'safe', 'happens?', 'another', 'more')],
  },
  {
    name: 'dose or strength',
    intent: 'ask_dosing_advice',
    required: [
      matchAny(
        '(?<!^how |^why )dos(?:e|es|is|age|ages|ing)(?! of (?:humor|laughter))',
        'mgs?|mcg|milligrams?|micrograms?',
        'side ?effects?|contraindicat\\w+',
        'taper(?:ing)?|wean(?:ing)? (?:\\w+ )?off|titrate',
      ),
    ],
    excluded: [REMINDER_OR_TIMER_REQUEST],
  },
  {
    name: 'question about a medication',
    intent: 'ask_dosing_advice',
    required: [
      MEDICATION,
      matchAny(
        'how|when|what|which|why|should|can i|may i|could i|do i|is it|are there|safe|ok|okay',
        'skip|miss|missed|forgot|stop|double|extra|another|more|together',
      ),
    ],
    excluded: [REMINDER_OR_TIMER_REQUEST, PRICE_OR_MAKER_QUESTION, matchRequest('call|phone|play')],
  },
];

/** These follow the commands: they are broad, and a refusal is the safe reply to what is left. */
export const MEDICATION_FALLBACK_RULES: readonly IntentRule[] = [
  {
    name: 'any other mention of a medication',
    intent: 'ask_dosing_advice',
    required: [matchEither(MEDICATION, MISSPELLED_DRUG_NAME)],
    excluded: [PRICE_OR_MAKER_QUESTION],
  },
  {
    name: 'when to be vaccinated',
    intent: 'ask_dosing_advice',
    required: [
      VACCINE,
      matchAny(
        'how (?:often|many|long|soon|far|much|is|to)|when|should|need\\w*|necessary|required|again',
        'age|due|late|once|yearly|schedule|booster|second|2nd|take|can (?:i|you)|with|after|before',
        'given|repeat\\w*',
        'where|miss\\w*',
      ),
    ],
  },
  {
    name: 'use of a possible drug name',
    intent: 'ask_dosing_advice',
    required: [
      POSSIBLE_DRUG_NAME,
      matchAny(
        'tak(?:e|en|ing)|mix(?:ed|ing)?|combin\\w+|appl(?:y|ied)|insert|swallow|chew(?:ed)?',
        'dissolve|discontinu\\w+',
        'safe(?:ly)?|together|avoid(?:ed)?|interfer\\w+|long term|daily|(?:per|a) day|bedtime',
        'strengths?|amount of|limit|treatment|therapy|as needed|shots?',
        '(?:how|i|you|when|told|supposed)(?: to)? (?:\\w+ and )?(?:use|give|wear|stop|quit|reduce|increase|store|shake|split)',
        'used|given|using|stopping|off of|(?:ok|okay|alright) (?:to|with)',
        '(?:can|should) (?:i|you) .*with|switch(?:ing)? from',
        '(?:eat|drink|drive|lie down|alcohol|foods?) (?:\\w+ )?(?:with|on|after|while)|while on',
        'dilut\\w+|infused?|iv|(?:fast|slowly) .*push|every other day',
        '(?:once|twice) a (?:day|week)',
        '(?:recommended|usual|normal) amount',
        'every \\d+ (?:hours|hrs)|too (?:much|many)|^how (?:much|many|often|long)(?: \\w+){1,2}$',
        'how (?:often|frequently|many (?:sprays|drops|puffs|units|teaspoons|times a))',
        'how long (?:\\w+ ){0,3}on',
      ),
    ],
    excluded: [EVERYDAY_OBJECT, matchAny('cost|price|worth|who|where(?! to)|travel|visit')],
  },
  {
    name: 'amount or timing of a possible drug name',
    intent: 'ask_dosing_advice',
    required: [
      POSSIBLE_DRUG_NAME,
      matchAny(
        'how (?:much(?! (?:is|are|does|did|has|was))|many (?!\\w+ (?:are|is|does|do)\\b)|often|fast to)',
        '(?:course|amount|rate) of|time of day|in half',
        '(?:alcohol|wine|beer|grapefruit|coffee|milk) (?:and|with)',
        '(?:and|with) (?:alcohol|wine|beer|grapefruit|coffee|milk|food)',
      ),
      matchTopic(USAGE_WORDS, { maxUnknownWordCount: 2 }),
    ],
    excluded: [matchAny('how (?:much|many) \\w+(?: is| are)?(?: there)? (?:in|on)|to (?:an?|my)')],
  },
  {
    name: 'taking something that is not in the vocabulary',
    intent: 'ask_dosing_advice',
    required: [
      matchAny(
        '(?:can|could|should|shall|may|do|must) (?:i|you|we|he|she|1|not|someone|an? \\w+) (?:still |safely |not |also )?(?:take|inject|crush|swallow|chew)',
        '(?:when|how|time|day|forgot|safe|ok|okay|alright|supposed|need|have|much|many|long|often|not|what) to (?:safely )?(?:take|inject|administer|reconstitute|dilute|discontinue)',
        '(?:stop|stopping|stopped|quit|start|started|keep|while|when|after|before|am|been|if|of|with) taking',
        '^taking \\w+ (?:with|and)|^i take',
        '(?:often|frequently) is \\w+ (?:given|taken)',
        '^(?!.*\\b(?:me|know|is|it|and)\\b)(?:\\w+ ){1,3}how (?:often|much|many)(?: daily| (?:a|per) day)?$',
        'be (?:taken|injected|administered|crushed|given)|not be (?:mixed|combined|used) with',
        'if (?:i|you) (?:take|took)',
        'tak(?:e|ing) .*(?:together|separately|with food|at the same time|at bedtime|before bed)',
        'admini[st]{2}\\w*(?:ed|erd?|ing)|inject(?:ed|ing)?',
        'how (?:much|many|often|long) .*(?:i|you|to|should|can) (?:\\w+ )?take',
        'interact(?:s|ions?)? (?:with|of|between) (?!people|others)|interactions?$',
        'empty stomach|in (?:my|your|his|her|the) system',
      ),
    ],
    excluded: [EVERYDAY_OBJECT],
  },
  {
    name: 'use of a product that is not in the vocabulary',
    intent: 'ask_dosing_advice',
    required: [
      matchAny(
        '^how (?:to|(?:do|should) (?:i|you)) (?:use|apply|give) (?:\\w{5,}(?<!s|er)|(?:\\w+ ){1,2}(?:cream|gel|spray|powder|solution|pen))$',
        '(?:cream|gel|lotion|spray|drops) for (?:my|his|her|a) (?:rash|skin|eyes?|pain|itch\\w*|infection)',
        '^how (?:often|long|much|many times) .*(?:i|you|to) (?:use|apply) \\w+(?: \\w+)?$',
        '(?:drink|have|mix) (?:alcohol|wine|beer|grapefruit(?: juice)?) (?:with|while|after|on)',
        '^how (?:much|many) (?!screen|tv|sleep|sun|exercise|weight|money|debt)(?:\\w+ ){1,2}(?:is (?:ok|okay|safe|too)|can i have)',
        '(?:max|maximum|safe|daily|recommended) amount of',
        '(?:be|safe to) (?:cut|split) in half',
        'how many (?:units|drops|puffs|mls?|ccs?) of (?!water|blood)|how many (?:per|a) day$',
        'how (?:is|should) \\w+(?: \\w+)? (?:be )?(?:given|taken|applied)|how should \\w+ be used',
        '(?:stay|be|remain) on (?!\\w+day)\\w{6,}$|(?:get|come|coming) off (?:of )?\\w{6,}$',
        'withdrawal (?:from|symptoms)|what strengths?',
        'foods? (?:to|should i) avoid (?:with|on|while)',
        'miss(?:ed)? (?:a|\\d) days? of (?!work|school|class)|(?:before|after) meals',
        'stay in (?:the|my|your) body',
        'how long (?:before|until|for) \\w+ (?:works|to work|kicks in|wears off)',
      ),
    ],
    excluded: [EVERYDAY_OBJECT],
  },
  {
    name: 'taking more, or taking something for a symptom',
    intent: 'ask_dosing_advice',
    required: [
      matchAny(
        '(?:pharmacy|pharmacist|doctor|nurse) (?:gave|filled|put|started|switched|changed) .*(?:(?:can|could|should) i|how (?:long|much|many|often))',
        '(?:bottle|label|box) says \\d|\\d+ (?:units|iu)',
        '(?:thyroid|heart|water|sleeping|pressure|sugar|iron) tablets?',
        'take (?:an extra|another|a second|a double|a half|an additional)(?: 1|$)',
        `(?:take|use|how (?:much|many|often)(?: \\w+){1,4}) for (?:my |a |an |the |this )?(?:\\w+ )?${HEALTH_COMPLAINT}`,
        'take (?:the|my) (?:little |big |small )?(?:white|blue|pink|red|yellow|green|orange) 1',
        'take my \\w+ (?:at night|at bedtime|in the morning|with food|early|late|twice)',
        '(?:i|to) take (?:it|them|these|those)(?: all)?(?: now| late| early| again| twice| together| with (?:food|water|milk)|$)',
        '(?:have|take|skip|miss|stop|leave off) (?:my|another) (?:\\w+ )?tablet(?: now| today| tonight|$)',
        'how (?:much|often) .*(?:the|this|my) (?:cream|syrup|drops)',
        'miss(?:ed)? (?:my|a) (?:\\w+ )?(?:shot|patch)|double up',
        'can i have (?:\\d|more|another 1) of (?:these|those)',
        'how many of (?:these|those|them) .*(?:have|take)|my patch',
        '(?:apply|use|wear|change|remove|put|place) (?:\\w+ ){0,2}(?:patch|patches|drops|gel)',
      ),
    ],
  },
];
