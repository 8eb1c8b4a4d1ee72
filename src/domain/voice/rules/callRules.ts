import type { IntentRule } from '../intents';
import { FACT_QUESTION, matchAny, matchRequest, REMARK } from '../patterns';
import { matchTopic, toWordSet } from '../vocabulary';

const CALL_WORDS = toWordSet(`
  call calling called phone phoning phoned telephone dial dialing dialed redial ring video chat
  facetime skype make making place placing start started begin initiate put set connect connected
  return back use using cell mobile home work number line him her them his needs made placed
`);
const NOT_A_CALL = matchAny(
  'call (?:me(?! (?:a doctor|my))|you|yourself|(?<!and call )it|(?:this|that)(?! number| restaurant| place| store| guy| lady| man| woman)|off|out(?! to)|of duty|history|log|forwarding|waiting|in sick)',
  'phone (?:numbers? (?:for|of)|plans?|bills?|battery|case|settings|charger|screen|is|was)',
  'call cent\\w+|phone repair|ring (?:size|doorbell|tone)|dial (?:down|back)|near me',
  'give me a (?:call|ring)',
  'website|web page|article|(?:an?|me) (?:uber|lyft)',
);

export const CALL_RULES: readonly IntentRule[] = [
  {
    name: 'call someone',
    intent: 'start_call',
    required: [
      matchRequest(
        '(?:video |start |try )?(?:call|calling|phone|phoning|dial|dialing|redial|ring|ringing|telephone|facetime|skype)',
        '(?:buzz|hit up) (?!me|the|an? )|try (?:my )?\\w+ (?:cell|mobile|number|phone)',
        'it is time i (?:called|phoned|rang)',
      ),
    ],
    excluded: [NOT_A_CALL],
  },
];

/** These follow the other commands, since "call" and "talk" appear in their phrasings too. */
export const CALL_FALLBACK_RULES: readonly IntentRule[] = [
  {
    name: 'call as the main topic',
    intent: 'start_call',
    required: [
      matchAny(
        'call|dial|redial|facetime|video chat|(?:and|to) (?:phone|ring)',
        'give (?:\\w+ ){1,3}a (?:quick )?(?:ring|buzz|bell|jingle)',
        '(?:needs?|has|have|want|should) (?:\\w+ ){1,3}(?:called|phoned|dialed)',
        '(?:phone|ring) (?:him|her|them)',
      ),
      matchTopic(CALL_WORDS, { maxUnknownWordCount: 3 }),
    ],
    excluded: [
      NOT_A_CALL,
      FACT_QUESTION,
      REMARK,
      matchAny(
        'block|record|forward|miss|missed|end|hang up|answer|decline|ignore|mute|cancel|stop|trace',
        'expecting|waiting',
        '(?<!i |you )(?:will|might|did not|going to|promised to) call',
        '(?:close|good|nice|wake up|roll) call',
      ),
    ],
  },
  {
    name: 'reach someone',
    intent: 'start_call',
    required: [
      matchRequest(
        '(?:get|put|have|hit up|reach|try|contact|talk|speak|converse|(?:have a )?chat|connect)(?: \\w+){0,6} (?:on|by|over|via|through) (?:the |his |her )?(?:phone|telephone|line|horn|cell|mobile|video)',
        '(?:talk|speak|chat|(?:i would like|have) a word) (?:to|with) (?!you|me|sunny|someone|somebody|support|an? )(?:my |dr |doctor |aunt |uncle )?\\w+(?: please| now| right now| right away)?$',
        '(?:find|look up|get) .* and (?:call|dial|phone|ring)',
        'how (?:do|can) i (?:call|phone|ring) my',
        '(?:get through|connect) to (?:my |the )?(?!the|internet|wifi|bluetooth|network|printer|tv)\\w+(?: for me)?$',
        'make contact with',
        '(?:connect me|(?:put|patch|get) me (?:through|in touch|in)) (?:to|with) (?!the (?:internet|wifi)|wifi)',
        '(?:get (?:a ?)?hold of|get in (?:touch|contact) with|contact|reach(?: out to)?) (?:my |dr |doctor )?\\w+(?: for me| please| now)*$',
      ),
    ],
  },
];
