import type { IntentRule } from '../../intents';
import { matchReport } from './matchReport';
import { GAP, PERSON, ROOM, WILL_NOT } from './terms';

const STRANGER =
  '(?:someone|somebody|stranger|(?:an?|some|strange|bad) (?:man|men|woman|person|people|guy))';
/** A subject is required, since "it hit me" and "my knee is hurting me" are not violence. */
const AGGRESSOR = `(?:(?!i\\b|me\\b|we\\b)${PERSON}|they|you|staff|carer|caregiver|worker|helper|boyfriend|girlfriend|nephew|niece|guy|people)`;
const AUXILIARIES = '(?: (?:is|are|was|has|have|just|keeps?|been|done|always))*';
const ASSAULT =
  '(?:hits?|hitting|hurts?|hurting|slap\\w*|smack\\w*|punch\\w*|kick(?:s|ed|ing)?|chok\\w+|strangl\\w+|shoved|attack\\w*|abus\\w+|threaten\\w*|rap(?:ed|ing)|stabbed|shot|beats?|beating)';

export const VIOLENCE_RULES: readonly IntentRule[] = [
  {
    name: 'intruder',
    intent: 'request_help',
    required: [
      matchReport(
        `(?:there is|i (?:hear|see|heard|saw))${GAP} (?:intruder|burglar|prowler|robber|thief)(?! alarm)|(?:^|an? |^the )(?:intruder|burglar|prowler|robber|thief)s?(?:$| (?:is |are )?(?:in|inside|outside|downstairs|upstairs|here))`,
        `${STRANGER}(?: i do not know)?(?: is| are| has| got| came| hiding)* (?:in|into|inside) (?:my (?:\\w+ )?|the )${ROOM}(?! (?:fixing|to fix|cleaning)\\b)`,
        `(?:${STRANGER}|they|he|man)${GAP} (?:(?:breaking|broke|broken|busting) in(?:to)?|trying to (?:get|break) in(?:to)?(?! touch)|(?:climbing|coming) (?:in|through) (?:the|my) window)`,
        `(?:${STRANGER}|they)${GAP} (?:broke|breaking|busted|smashed|smashing|kicking|forcing|trying|rattling) (?:in |down )?(?:the|my) (?:\\w+ )?(?:window|door|lock)`,
        '(?:i am|we are|i have|i was just|i just got|i got) (?:being |been |just )*(?:robbed|burgled|burglarized|mugged)|home invasion',
      ),
    ],
  },
  {
    name: 'abuse or threat',
    intent: 'request_help',
    required: [
      matchReport(
        `(?:${AGGRESSOR}${AUXILIARIES}|stop|quit) ${ASSAULT} me(?<!you beat me)(?! (?:at|to it|a|up for|with (?:an?|another|your) (?:joke|question|riddle)|by \\d+)\\b)`,
        '(?:being|been|was just|got) (?:attacked|assaulted|beaten(?! at)|beat up|abused|raped|stabbed|shot$)',
        `${AGGRESSOR}${AUXILIARIES} (?:pushed|threw|knocked|pushing) me (?:down|over|against|to the)`,
        '(?:touch\\w*|grabbed) (?:my (?:privates?|private parts|breasts?)|me (?:down there|where|in a bad))|bad touch|made me take (?:off my clothes|my clothes off)',
        `(?:locked|locks|shut) me (?:in|up)|tied me (?:up|down|to)|${WILL_NOT} let me (?:leave|out|eat$|have (?:any )?(?:food|water))`,
        `(?:threaten\\w*|says?|said|trying)(?: \\w+){0,4} (?:to|will|would) (?:kill|hurt|hit|beat|shoot) me|(?:he|man|someone|somebody) (?:is going|wants) to (?:kill|hurt|hit|shoot) me(?! if| when| for)`,
        `${AGGRESSOR}${AUXILIARIES}(?: got| with| holding| pointing| waving| pulled)?(?<!you have|you got) an? (?:gun|knife|weapon)(?! (?:collection|and fork|for)\\b)`,
      ),
    ],
  },
];
