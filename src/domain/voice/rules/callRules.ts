import type { IntentRule } from '../intents';
import { FACT_QUESTION, matchAny, matchRequest, REMARK } from '../patterns';
import { matchTopic, toWordSet } from '../vocabulary';

const CALL_WORDS = toWordSet(`
  call calling called phone phoning phoned telephone dial dialing dialed redial ring video chat
  facetime skype make making place placing start started begin initiate put set connect connected
  return back use using cell mobile home work number line him her them his needs made placed
`);
const NOT_A_CALL = matchAny(
  'call (?:me(?! (?:a doctor|my))|you|yourself|it|this|that(?! number)|off|out|of duty|history|log|forwarding|waiting|in sick)',
  'phone (?:numbers? (?:for|of)|plans?|bills?|battery|case|settings|charger|is|was)',
  'call cent\\w+|phone repair|ring size|dial (?:down|back)|near me|give me a (?:call|ring)',
  'website|web page|article|taxi|cab|uber|lyft',
);

export const CALL_RULES: readonly IntentRule[] = [
  {
    name: 'call someone',
    intent: 'start_call',
    required: [
      matchRequest(
        '(?:video |start |try )?(?:call|calling|phone|phoning|dial|dialing|redial|ring|ringing|telephone|facetime|skype)',
        'buzz (?!me)|try (?:my )?\\w+ (?:cell|mobile|number)|it is time i (?:called|phoned|rang)',
      ),
    ],
    excluded: [NOT_A_CALL],
  },
  {
    name: 'call as the main topic',
    intent: 'start_call',
    required: [
      matchAny(
        'call|dial|redial|facetime|video chat|(?:and|to) (?:phone|ring)',
        'give (?:\\w+ ){1,3}a (?:quick )?(?:ring|buzz|bell)',
        '(?:needs?|has|have|want) (?:\\w+ ){1,3}(?:called|phoned|dialed)',
      ),
      matchTopic(CALL_WORDS, { maxUnknownWordCount: 3 }),
    ],
    excluded: [
      NOT_A_CALL,
      FACT_QUESTION,
      REMARK,
      matchAny(
        'block|record|forward|miss|missed|end|hang up|answer|decline|ignore|mute|cancel|stop|trace|expecting|waiting',
        '(?<!i |you )(?:will|might|did not|going to|promised to) call|(?:close|good|nice|wake up|roll) call',
      ),
    ],
  },
  {
    name: 'reach someone',
    intent: 'start_call',
    required: [
      matchRequest(
        '(?:get|put|hit up|reach|try|contact|talk|speak|(?:have a )?chat|connect)(?: \\w+){0,6} (?:on|by|over|via|through) (?:the |his |her )?(?:phone|telephone|line|cell|mobile|video)',
        '(?:talk|speak|(?:i would like|have) a word) (?:to|with) (?!you|me|sunny|someone|somebody|an? )(?:my )?\\w+(?: please| now)?$',
        '(?:connect me|(?:put|patch) me through) (?:to|with) (?!the (?:internet|wifi)|wifi)',
        '(?:get (?:a ?)?hold of|get in (?:touch|contact) with|contact|reach(?: out to)?) (?:my |dr |doctor )?\\w+(?: for me| please| now)*$',
      ),
    ],
  },
];
