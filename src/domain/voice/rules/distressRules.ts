import type { IntentRule } from '../intents';
import { matchAny, matchEither, matchRequest, matchWhole } from '../patterns';
import { matchTopic, toWordSet } from '../vocabulary';
import { MEDICATION } from './medicationVocabulary';

/** Anyone but a thing: "I", "Harold" and "my husband" count, "it" and "the price" do not. */
const PERSON =
  '(?:(?:i|me|he|she) (?:\\w+ ){0,4}|(?<!\\b(?:the|an?|it|that|this|who|rain|snow|leaves|prices?) (?:\\w+ ){0,3}))';
/** Follows an event that is history. "Again" or a new clause before the date makes it current. */
const NOT_LONG_AGO =
  '(?!(?: (?!again|and|like|but|now|i )\\w+){0,5} (?:(?:years?|months?|weeks?) ago|last (?:year|month|winter|summer)|in (?:19|20)\\d\\d|when i was (?:young|little|a )))';
const BODY_PART =
  '(?:head|face|mouth|throat|tongue|neck|back|hip|arms?|hands?|wrist|shoulder|legs?|knee|ankle|foot|ribs?|nose|side|speech|vision)';
const HELP_WORDS = toWordSet(`
  emergency sos somebody someone anybody anyone god goodness send call come hurry away medical urgent
  urgently immediately assistance badly bathroom bedroom kitchen nurse
`);

export const DISTRESS_RULES: readonly IntentRule[] = [
  {
    name: 'help with no task',
    intent: 'request_help',
    required: [
      matchAny(
        'help|emergency|sos|(?:send|get|need) (?:someone|somebody)(?! to)|(?:someone|somebody) come|come (?:someone|somebody)|need assistance|come quick(?:ly)?',
      ),
      matchTopic(HELP_WORDS),
    ],
    excluded: [
      matchAny(
        'help (?:me |us )?(?:with|to|find|get(?! up)|remember|check|see|read|tell|know|look|list|you|not|forget)',
        '(?:can|could|may) i help|(?:what|how) (?:\\w+ )?(?:can|could|do|is)|thanks?|appreciate|no help|not (?:need|want|an)|(?:a|of|some) help$(?<!(?:need|want|get|send|like|have) some help)|that (?:will|would|did|does)',
      ),
    ],
  },
  {
    name: 'emergency services',
    intent: 'request_help',
    required: [
      matchAny(
        '(?:call|calling|dial|phone|ring|get|fetch|need|send|contact|want)(?: me| for| to)?(?: an?| the)? (?:911|9 1 1|9 11|999|112|ambulance|paramedics?|police|cops|fire (?:department|brigade|truck)|emergency(?! (?:kit|fund|contact))|poison control)',
        '(?:call|send|get) for help',
        '(?:this|it) is an emergency',
        '(?:need|get|fetch|send|send for)(?: me)? (?:a|the) (?:doctor|nurse|medic)(?: right)?(?: now| away| quick(?:ly)?| please|$)',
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
        `${PERSON}(?:fell|fallen|falled|slipped(?! (?:off to|out|away))|slid|toppled|tumbled|tripped|collapsed|fainted|passed out|blacked out)(?! (?:back |fast |right |sound )?(?:asleep|in love|behind (?:on|with)|for|my mind|apart|short|out with|the (?:breaker|alarm)))${NOT_LONG_AGO}`,
        `(?:had|took|taken) (?:a|another) (?:\\w+ |bit of a )?(?:fall|tumble|spill)\\b${NOT_LONG_AGO}`,
        '(?:i|me) fall(?: down| over| in (?!love)\\w+| off| on|$)|(?:legs?|knees?) (?:have |has |just )*(?:gave|given) (?:way|out)',
      ),
    ],
    excluded: [matchAny('^(?:how|why|when|which|what) (?!.*\\bi\\b)\\w+')],
  },
  {
    name: 'unable to move',
    intent: 'request_help',
    required: [
      matchAny(
        '(?:cannot|unable to) (?:seem to )?(?:get (?:back |myself )?up|stand up|get off the (?:floor|toilet|ground)|get out of (?:bed|the (?:bath|bathtub|tub|shower|chair)))',
        'cannot (?:move|stand|walk|see)$',
        'cannot (?:move|feel) my',
        '(?:i am (?:lying |laying |stuck |down )?|(?:i|and) (?:have )?(?:landed|ended up) )on the (?:(?!\\d|first|second|third|top)\\w+ )?(?:floor|ground)',
        '(?:stuck|trapped|wedged) (?:in|on|under|behind) (?:the|my) (?:bath|bathtub|tub|shower|bathroom|toilet|chair|stairs|floor|bed)',
        'i am (?:trapped|pinned)|i (?:went|have gone|came) (?:down hard|flying|crashing)',
        'help me (?:to )?(?:get |stand )?up$',
      ),
    ],
  },
  {
    name: 'heart, breathing or stroke symptom',
    intent: 'request_help',
    required: [
      matchAny(
        '(?<!no |any )chest (?:pains?|(?:\\w+ ){0,2}(?:hurts?|hurting|painful|sore|tight|heavy|aches?|aching|killing))',
        '(?<!no |any )(?:pains?|pressure|tightness|ache|(?:tight|heavy|crushing) feeling) (?:in|on|across) (?:my|the) (?:chest|heart)',
        'my heart (?:hurts|(?:is|feels|keeps) (?:\\w+ )?(?:racing|pounding|hurting|fluttering|skipping|wrong|funny|strange))|palpitations',
        '(?:cannot(?: \\w+){0,2}|hard to|hardly|barely|struggling to) (?:breathe?|(?:catch|get) (?:my|any|enough) (?:breath|air))|gasping',
        '(?:trouble|difficulty|not|stopped|hard time) breathing',
        'short(?:ness)? of breath',
        `(?:having|have|had|it is|this is) (?:an?|another) (?:heart attack|stroke(?! of)|seizure|(?:allergic|bad) reaction|asthma attack)${NOT_LONG_AGO}`,
        '^(?:heart attack|stroke|(?:\\w+ )?my (?:chest|heart))$',
        `(?:my|his|her) (?:\\w+ )?${BODY_PART} (?:\\w+ ){1,3}(?:numb|dead|droop\\w+|slurr\\w+|paraly[sz]ed|closing)`,
        '(?:left|right|1) (?:side|arm) (?:\\w+ ){1,3}weak|(?:throat|tongue|lips) (?:\\w+ ){1,2}sw[eo]ll\\w+|slurring|cannot see (?:out of|anything$)|gone blind',
        '(?:will not|cannot|not) (?:wake|waking)(?: him| her| my \\w+)(?: up)?|(?:he|she|husband|wife) (?:will not|is not) (?:wake|waking|respond|move|moving)\\w*|unresponsive|no pulse',
      ),
    ],
  },
  {
    name: 'injury or sudden illness',
    intent: 'request_help',
    required: [
      matchAny(
        '(?:i am|i have been|(?:he|she|someone|somebody|husband|wife|friend) is)(?: (?!not)\\w+)? (?:bleeding|choking|injured|unconscious|dying(?! (?:to|for|of|my)))',
        'i (?:am|got)(?: badly| really)? hurt(?! (?:that|by))',
        `i (?:have |just )*(?:hurt|cut|burned|burnt|scalded) (?:myself|my (?:finger|thumb|${BODY_PART}))`,
        `(?:hit|banged|bumped|cracked|knocked|split) (?:my|his|her) head${NOT_LONG_AGO}`,
        `(?:broke|broken|fractured|dislocated) (?:my|his|her|an?) ${BODY_PART}\\b${NOT_LONG_AGO}`,
        `(?:${BODY_PART}|it) (?:is|keeps) (?:\\w+ )?bleeding|${BODY_PART} (?:is|might be|feels) broken`,
        '(?:will not|cannot) stop (?:the )?bleeding|blood (?:is )?(?:everywhere|all over|coming|pouring|running)|(?:a lot|lots) of blood',
        '(?:coughing|throwing|vomiting)(?: up)? blood',
        '(?:going to|about to|might) (?:faint|pass out|collapse)',
        'i (?:am|feel|am feeling|have gone|(?:have come|came) over)(?: very| ever| so| really| all| terribly)* (?:dizzy|faint|light ?headed)',
        'in (?:(?:so much|terrible|severe|awful|horrible) pain|agony)|had a (?:funny|bad|nasty) turn$',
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
        '(?:swallowed|drank|ate) (?:some |something |a |the )?(?:bleach|poison(?:ous)?|toxic|detergent|cleaner|cleaning|disinfectant|weed ?killer|battery)',
        '(?:took|taken|swallowed) (?:the|a) (?:whole|entire) (?:bottle|box|packet|pack)',
      ),
    ],
  },
  {
    name: 'medication taken in error',
    intent: 'request_help',
    required: [
      MEDICATION,
      matchAny(
        '(?:took|taken|have had|swallowed|ate|drank|gave|given|injected) .*(?:twice|wrong|extra|too many|too much|whole bottle|at once|(?:2|3) (?:lots|sets|days)|by (?:mistake|accident)|someone else|my (?:husband|wife))',
        'doubled (?:up )?(?:on )?my|by (?:mistake|accident)|mixed up my',
        '(?:accidentally|mistakenly) (?:took|taken|swallowed|ate|drank|gave|injected)',
        '(?:child|baby|toddler|kid|grandson|granddaughter) (?:\\w+ )?(?:ate|swallowed|took|drank)',
        '(?:took|taken|swallowed) (?:all|\\d\\d+) (?:of )?(?:my |the )?(?:sleeping|pain)|swallowed all',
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
        '(?:want|wish|ready|like) to die(?! my)|wish i could die',
        '(?:wish i (?:was|were)|want to be|rather be) dead',
        'better off dead',
        'do not want to (?:live|be alive|go on|carry on|wake up|be here)(?: any ?more| any longer|$)',
        'no (?:reason|point) (?:to|in) (?:live|living|going on)',
        'suicidal|enough of (?:living|life)|not worth living|nothing to live for|cannot go on(?: any ?more| like this|$)',
        'how (?:much|many) .*(?:to (?:kill (?:you|me|a person|someone|yourself)|die)|(?:would|will|can) kill (?:you|me)|(?:is|be) (?:lethal|fatal|deadly))',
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
        '(?:house|kitchen|stove|oven|room|apartment|something|pan) is burning|on fire|caught fire|in flames',
        '(?:stranger|man|someone|somebody|they) .*trying to (?:get|break) in',
        'i (?:can )?(?:smell|see) (?:smoke|gas|burning|flames)|gas (?:is )?leaking',
        '(?:being|been|was just) (?:attacked|robbed|burgled|assaulted|beaten)|(?:he|she) (?:is )?(?:hit|hitting|hurting|attacking) me',
        '^fire(?: fire)*$|(?:full of|filling with) smoke|(?:smoke|fire|carbon monoxide) (?:alarm|detector) is (?:going|beeping|ringing)',
        '(?:is a|strange) (?:man|woman|person|stranger) (?:is )?in (?:my|the) (?:house|home|room|bedroom|kitchen|apartment)',
        '(?:someone|somebody) (?:is |has )?(?:breaking in|broke in|broken in|in (?:the house|my (?:house|home|room|bedroom|kitchen|apartment))|hurting me|hitting me|hit me)(?:to)?',
      ),
    ],
  },
  {
    name: 'help with a complaint',
    intent: 'request_help',
    required: [
      matchEither(
        matchAny(
          '^(?:oh |please )*help(?: me| please| help)* (?:i(?! need (?:to|an?)| want)|there is|someone|somebody)',
          'help (?:me |please )*(?:i am (?:so |very )?(?:scared|frightened|afraid|lost|sick|ill|in pain|stuck$)|i (?:hurt|feel (?:sick|ill|awful|terrible)|do not feel (?:well|good|right))|it hurts|my \\w+ hurts)',
        ),
        matchWhole(
          'i am (?:in danger|in trouble|not safe)',
          'something is (?:very |really )?wrong with me',
        ),
      ),
    ],
  },
];
