import type { IntentRule } from '../../intents';
import { matchReport } from './matchReport';
import { CANNOT, GAP, PERSON, POSSESSIVE } from './terms';

/** A person, a name or no subject at all, but not a thing: "the vase fell", "my glasses fell". */
const FALL_SUBJECT = [
  `${PERSON} (?:(?!(?:the|an?|my|it|not|never|nearly|almost)\\b)\\w+ ){0,4}`,
  'i (?:\\w+ ){1,8}(?:and|then) ',
  '(?<!\\b(?:the|an?|my|his|her|our|your|it|that|this|they|something|who|rain|snow|night|leaves|prices?|temperatures?) (?:\\w+ ){0,3})',
].join('|');
const FALL_VERB =
  'fell|fallen|falled|felled|slipped|slid|toppled|tumbled|tripped|stumbled|collapsed|keeled over|tipped over';
const FALL_IDIOM =
  '(?:back |fast |right |sound )?(?:asleep|to sleep)|in love|head over heels|behind (?:on|with|in)|for|(?:my|his|her) mind|apart|silent|him|her an?|to pieces|short|flat$|out with|off to|away|up$|the (?:breaker|alarm)|(?:across|upon)|into (?:my|a) (?:habit|routine|robe|nightgown|pajamas)|over my words';
const FLOOR =
  '(?:(?!\\d|first|second|third|top|dance|same)\\w+ )?(?:floor(?! of)|ground(?! floor)|carpet|tiles?|pavement)';
const FIXTURE =
  '(?:bed|bath|bathtub|tub|shower|bathroom|toilet|commode|(?:wheel)?chair|stairs|floor)';

export const FALL_RULES: readonly IntentRule[] = [
  {
    name: 'fall',
    intent: 'request_help',
    required: [
      matchReport(
        `(?:${FALL_SUBJECT})(?:${FALL_VERB})(?! (?:${FALL_IDIOM})\\b)`,
        '(?:had|took|taken) (?:a|another) (?:\\w+ |bit of a |wee bit )?(?:fall|tumble|spill|header)(?! (?:festival|wedding)\\b)',
        '(?<!if |when |case )(?:i|me) (?:done |did |just |have )?fall(?: down| over| in (?!love)\\w+| off| on| out (?:of )?(?:the )?bed| and| hurt|$)|^fall (?:down|over)',
        `(?:legs?|knees?|hip|ankle|feet|walker|cane|chair|stool|ladder)${GAP} (?:(?:gave|given?) (?:way|out)|buckled|(?:out )?from under me)`,
        `lost ${POSSESSIVE} (?:balance|footing)|(?:i|me)${GAP} missed (?:a|the) (?:\\w+ )?(?:step|stair)`,
        'i (?:have |just )*(?:went|gone|came|come) (?:down hard|flying|crashing|sprawling|a cropper|(?:down|over) (?:on my|backwards?)|off (?:the|my) (?:ladder|stool|step|chair))',
        `(?:i|and) (?:have )?(?:landed|ended up) on (?:the ${FLOOR}|my (?:back|hip|face|side|head|bottom))|i hit the (?:floor|deck|ground)`,
      ),
    ],
  },
  {
    name: 'unable to move',
    intent: 'request_help',
    required: [
      matchReport(
        `(?:${CANNOT}|no) (?:get|pull|pick|lift) (?:back |myself |him |her )*(?:up(?! (?:early|late|the (?:nerve|courage|energy)|in the morning|to date)\\b)|off (?:of )?(?:the|this) (?:floor|toilet|ground)|out (?:of )?(?:the |my |this )?${FIXTURE}|to my feet)`,
        `${CANNOT} (?:stand up|(?:move|stand|walk|see)(?: at all| no more|$)|(?:move|feel) (?:my|me)(?! (?:sofa|couch|table|car|appointment|furniture)\\b))`,
        `(?:${PERSON}(?: (?:am|is|have|has|been|still|just|here|be))+|^me|^)(?: ?(?:lying|laying|stuck|down|flat))* ?on (?:the |this |my )?${FLOOR}`,
        `(?:get|help|lift|pick) me (?:up )?off (?:of )?(?:the|this) ${FLOOR}|help me (?:to )?(?:get |stand )?up$`,
        `(?<!\\b(?:it|that|cat|dog|remote|something) (?:is |got )?)(?:stuck|trapped|wedged|pinned) (?:in|on|under|behind|between) (?:the |my )?${FIXTURE}`,
        'i am (?:trapped|pinned)|fell on (?:top of )?me',
      ),
    ],
  },
];
