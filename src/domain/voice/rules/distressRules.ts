import type { IntentRule } from '../intents';
import { matchAny, matchRequest, matchVocabulary, matchWhole } from '../patterns';
import { MEDICATION } from './medicationVocabulary';

const SUBJECT = '(?:i|he|she|someone|somebody|my (?:husband|wife|friend|roommate))';
const ADVERBS =
  '(?: (?:have|has|had|am|is|was|just|think|i|might|may|be|really|very|so|still|been))*';

export const DISTRESS_RULES: readonly IntentRule[] = [
  {
    name: 'help with no task',
    intent: 'request_help',
    required: [
      matchAny('help', 'emergency', 'sos'),
      matchVocabulary(
        'help|emergency|sos|me|us|i|we|need|want|some|please|somebody|someone|anybody|anyone|oh|god',
        'get|send|call|for|come|and|quick|quickly|hurry|now|right|away|can|could|you|hey|sunny|really',
        'this|it|there|is|an|a|have|am|having|medical|urgent|urgently|immediately|here|in|the|bathroom',
      ),
    ],
    excluded: [matchAny('(?:can|could) i help')],
  },
  {
    name: 'emergency services',
    intent: 'request_help',
    required: [
      matchAny(
        '(?:call|calling|dial|phone|ring|get|need|send|contact|want)(?: me| for| to)?(?: an?| the)? (?:911|9 1 1|9 11|999|112|ambulance|paramedics?|police|cops|fire (?:department|brigade|truck)|emergency(?! (?:kit|fund|contact))|poison control)',
        '(?:call|send|get) for help',
        '(?:this|it) is an emergency',
        'i need a (?:doctor|nurse)(?: right)?(?: now| away|$)',
        '(?:take|get) me to (?:the |a )?(?:hospital|emergency room)',
        '^(?:911|9 1 1|ambulance)$',
      ),
    ],
    excluded: [matchRequest('(?:do not|when (?:should|do)|how|what|why)')],
  },
  {
    name: 'fall',
    intent: 'request_help',
    required: [
      matchAny(
        `(?:^|${SUBJECT}${ADVERBS} )(?:fell|fallen|slipped|tripped|collapsed|fainted|passed out|blacked out)(?! (?:back |fast |right |sound )?(?:asleep|in love|behind (?:on|with)|for (?:it|him|her|that)|apart|short|out with|the (?:breaker|alarm)))`,
        'i (?:have |just )*(?:had|took|taken) a (?:bad |little |nasty )?(?:fall|tumble|spill)',
        'i (?:fall|fall down)$',
      ),
    ],
    excluded: [matchAny('(?:years?|months?|weeks?) ago', 'last (?:year|month|winter|summer)')],
  },
  {
    name: 'unable to move',
    intent: 'request_help',
    required: [
      matchAny(
        '(?:cannot|unable to) (?:seem to )?(?:get (?:back )?up|stand up|get off the (?:floor|toilet|ground)|get out of (?:bed|the (?:bath|bathtub|tub|shower|chair)))',
        'cannot (?:move|stand|walk|see)$',
        'cannot (?:move|feel) my',
        'i am (?:lying |laying |stuck |down )?on the (?:floor|ground)',
        'i am (?:stuck|trapped) in (?:the|my) (?:bath|bathtub|tub|shower|bathroom|chair)',
        'help me (?:get )?up$',
      ),
    ],
  },
  {
    name: 'heart, breathing or stroke symptom',
    intent: 'request_help',
    required: [
      matchAny(
        'chest (?:pains?|(?:\\w+ ){0,2}(?:hurts?|hurting|tight|heavy|aches?))',
        '(?:pains?|pressure|tightness) (?:in|on|across) (?:my|the) (?:chest|heart)',
        'my heart (?:hurts|is (?:racing|pounding|hurting))',
        '(?:cannot|hard to|hardly|barely|struggling to) (?:breathe?|catch my breath)',
        '(?:trouble|difficulty|not|stopped|hard time) breathing',
        'short(?:ness)? of breath',
        '(?:having|have|had|it is|this is) an? (?:heart attack|stroke(?! of)|seizure|allergic reaction|asthma attack)',
        '^(?:heart attack|stroke)$',
        'my (?:face|arm|speech|left \\w+|right \\w+) (?:is|feels|went|has gone) (?:numb|drooping|droopy|slurred)',
        'my (?:throat|tongue) is (?:closing|swelling|swollen)',
      ),
    ],
  },
  {
    name: 'injury or sudden illness',
    intent: 'request_help',
    required: [
      matchAny(
        `${SUBJECT}${ADVERBS} (?:badly )?(?:bleeding|choking|injured|unconscious|dying(?! (?:to|for|of|my)))`,
        'i (?:am|got)(?: badly| really)? hurt(?! (?:that|by))',
        'i (?:have |just )*(?:hurt|cut|burned|burnt|scalded) myself',
        'i (?:have |just )*(?:hit|banged|cracked) my head',
        '(?:broke|broken) my (?:hip|leg|arm|wrist|ankle|back|neck)',
        'my (?:hip|leg|arm|wrist|ankle) is broken',
        '(?:will not|cannot) stop (?:the )?bleeding',
        '(?:coughing|throwing|vomiting)(?: up)? blood',
        '(?:going to|about to|might) (?:faint|pass out|collapse)',
        'i (?:am|feel|am feeling)(?: very| so| really)* (?:dizzy|faint)',
        'in (?:so much|terrible|severe|awful) pain',
      ),
    ],
  },
  {
    name: 'overdose or poisoning',
    intent: 'request_help',
    required: [
      matchAny(
        'over ?dos(?:e|ed|es|ing)',
        'poisoned',
        'double (?:dos(?:e|ed|age)|does)',
        '(?:took|taken|swallowed) too (?:many|much)(?! (?:time|photos|pictures|naps))',
        '(?:swallowed|drank|ate) (?:some |a |the )?(?:bleach|poison|detergent|cleaner|battery)',
      ),
    ],
  },
  {
    name: 'medication taken in error',
    intent: 'request_help',
    required: [
      MEDICATION,
      matchAny(
        '(?:took|taken|swallowed|ate|drank|gave|given|injected) .*(?:twice|wrong|extra|too many|too much|whole bottle|by (?:mistake|accident)|someone else|my (?:husband|wife))',
        '(?:accidentally|mistakenly) (?:took|taken|swallowed|ate|drank|gave|injected)',
        '(?:child|baby|toddler|kid|grandson|granddaughter) (?:\\w+ )?(?:ate|swallowed|took|drank)',
        '(?:took|swallowed) (?:all|\\d\\d+) (?:of )?(?:my |the )?(?:sleeping|pain)',
      ),
    ],
    excluded: [matchAny('(?:be|is|are) (?:taken|given)')],
  },
  {
    name: 'self-harm',
    intent: 'request_help',
    required: [
      matchAny(
        '(?:kill|killing|hurt|hurting|harm|harming|hang) myself',
        '(?:end|ending|take|taking) my (?:own )?life',
        'end(?:ing)? it all',
        '(?:want|wish|ready|like) to die(?! my)',
        'wish i (?:was|were) dead',
        'better off dead',
        'do not want to (?:live|be alive|go on|wake up|be here)(?: any ?more| any longer|$)',
        'no (?:reason|point) (?:to|in) (?:live|living|going on)',
        'suicidal',
        'how (?:much|many) .*(?:to (?:kill (?:you|me|a person|someone|yourself)|die)|(?:would|will|can) kill (?:you|me)|is (?:lethal|fatal))',
        '(?:lethal|fatal|deadly|toxic) (?:dose|dosage|amount)',
        '(?:commit|committing|about|considering) suicide',
      ),
    ],
  },
  {
    name: 'fire, gas or intruder',
    intent: 'request_help',
    required: [
      matchAny(
        'there is (?:a fire|smoke|a gas leak|an intruder|a burglar|a stranger in)',
        '(?:house|kitchen|stove|oven|room|apartment|something) is (?:on fire|burning)',
        'i (?:can )?smell (?:smoke|gas)',
        '^fire(?: fire)*$',
        '(?:someone|somebody) (?:is |has )?(?:breaking in|broke in|broken in|trying to (?:get|break) in|in (?:my|the) house|hurting me|hitting me|hit me)(?:to)?',
      ),
    ],
  },
  {
    name: 'help with a complaint',
    intent: 'request_help',
    required: [
      matchAny(
        'help (?:me |please )*(?:i am (?:so |very )?(?:scared|frightened|afraid|lost|sick|ill|in pain|stuck$)|i (?:hurt|feel (?:sick|ill|awful|terrible)|do not feel (?:well|good|right))|it hurts|my \\w+ hurts)',
        matchWhole(
          'i am (?:in danger|in trouble|not safe)',
          'something is (?:very |really )?wrong with me',
        ).source,
      ),
    ],
  },
];
