import type { IntentRule } from '../../intents';
import { matchReport } from './matchReport';
import { CANNOT, GAP, LIMB, PERSON, POSSESSIVE, WIDE_GAP, WILL_NOT } from './terms';

const CHEST = '(?<!cedar |hope |toy |tool |ice |treasure )chest(?! of)';
const HEART = `(?:(?:${POSSESSIVE} |^)(?:old )?heart|ticker)(?! (?:doctor|pills?|medic\\w+|tablets?|appointment|rate)\\b)`;
const PAIN = '(?:pains?|painful|hurts?|hurting|aches?|aching|sore|killing)';
const PRESSURE =
  '(?:tight\\w*|heavy|heaviness|pressure|pressing|squeez\\w+|crush\\w+|stabbing|burning|weight|band|vi[cs]e|elephant)';
const AIR = '(?:breath|air|wind|oxygen)';

/** "I think I'm having a stroke", "it's a stroke" or the bare name. */
function reportAttack(names: string): string {
  return `(?:(?:having|have|had|(?:it|this)(?: is| might be| could be| must be| feels like)|feels like) (?:the (?:signs|symptoms) of )?(?:an? |another )?(?:\\w+ )?(?:${names})|^(?:${names})$)`;
}

export const SYMPTOM_RULES: readonly IntentRule[] = [
  {
    name: 'heart symptom',
    intent: 'request_help',
    required: [
      matchReport(
        `(?<!^no )${CHEST}(?: feels like (?:it|something) is)?${GAP} (?:${PAIN}|${PRESSURE}|funny|bad)`,
        `(?<!^no )(?:${PAIN}|${PRESSURE})${WIDE_GAP} (?:${POSSESSIVE}|the|in) ${CHEST}`,
        `(?:pains?|pressure|tightness) (?:in|around) (?:my|the) heart|${PAIN}${GAP} (?:down|in) my left arm`,
        `${HEART}${GAP} (?:hurts?(?! for)|hurting|racing|pounding|thumping|hammering|fluttering|skipping|jumping|wrong|funny|strange|weird|odd|fast|mile a minute|(?:acting|playing) up|giving out|stopp\\w+)`,
        `(?:jaw|arm|back|shoulder)${GAP} ${PAIN}${WIDE_GAP} (?:clammy|sweat\\w*)|cold sweat`,
        'palpitations|^(?:\\w+ )?my (?:chest|heart)$|(?:it is|wrong with) my (?:heart|ticker)$|(?:pacemaker|defibrillator) (?:\\w+ )?(?:went off|fired|shocked)',
        reportAttack('heart attack|angina|coronary|cardiac arrest'),
      ),
    ],
  },
  {
    name: 'breathing difficulty',
    intent: 'request_help',
    required: [
      matchReport(
        `(?:${CANNOT}|hard to|hurts to|difficult to)(?: \\w+)? breathe?`,
        `(?:${CANNOT}|${WILL_NOT}) (?:catch|get|getting|draw|take) (?:my |me |a |any |no |enough )?${AIR}(?! (?:of|conditioner)\\b)`,
        '(?:trouble|difficulty|problems?|not|aint|stopped|quit|hard time|hardly|barely) breathing|(?:^|me |i )no (?:breathe?|air)',
        `breathing${GAP} (?:bad|hard|funny|wrong|difficult|worse)|(?:fighting|struggling) for ${AIR}|(?:short(?:ness)?|very out|so out) of breath`,
        'gasping(?! for a)|suffocating|smothering(?! me with)|wheezing|breathless',
        '(?:lips|face|he|she) (?:\\w+ ){0,2}(?:turning|turned|going|gone) (?:blue|purple|gr[ae]y)|lips (?:are )?blue',
        `oxygen${GAP} (?:stopped|quit|ran out|run out|empty|not working)`,
        reportAttack('asthma attack'),
      ),
    ],
  },
  {
    name: 'choking',
    intent: 'request_help',
    required: [
      matchReport(
        `(?:${PERSON}${GAP} |^|^\\w+ (?:is )?)(?:choking(?! (?:up|back|my|the|hazard)\\b)|choke$|choked on)`,
        `(?:stuck|caught|lodged) (?:in|down) (?:${POSSESSIVE} |the )?(?:throat|windpipe|gullet)`,
        `${CANNOT} swallow(?! (?:\\w+ ){0,2}(?:pills?|tablets?|capsules?|pride))|(?:went|gone) down the wrong (?:way|pipe)`,
      ),
    ],
  },
  {
    name: 'allergic reaction',
    intent: 'request_help',
    required: [
      matchReport(
        `(?:throat|tongue|lips?|face|mouth)${GAP} (?:sw[eo]l+(?:ing|ed|en|e)?|puffing|puffed|blowing up)|throat${GAP} (?:closing|closed|tight\\w*)`,
        `(?:ate|eaten|stung|swallowed)${WIDE_GAP} i am allergic|i am allergic${WIDE_GAP} (?:ate|eaten|stung|swallowed)`,
        '(?:need|get|where is|used|fetch) (?:my |the |an )?epi ?pen(?! refill)|anaphyla\\w+|hives all over|covered in hives',
        reportAttack('(?:allergic|bad) reaction'),
      ),
    ],
  },
  {
    name: 'stroke symptom',
    intent: 'request_help',
    required: [
      matchReport(
        `(?:${LIMB}|face|mouth|lips?|tongue|side|body)${GAP} (?:numb|dead(?! tired| cold)|droop\\w*|paraly[sz]ed|limp)`,
        `(?:face|mouth|smile)${GAP} (?:crooked|lopsided|sagging|twisted|dropped|hanging|(?:feels?|looks?|gone) funny)`,
        `(?:arms?|hand|legs?|face|side) ${WILL_NOT} (?:move|moving|work|working)|(?:left|right|1) (?:side|arm|leg)${GAP} weak`,
        `${CANNOT} (?:lift|raise|use) ${POSSESSIVE} (?:\\w+ )?(?:arm|leg|hand|side)|no feeling in`,
        `slurr(?:ing|ed)|(?:my words|speech)${WIDE_GAP} (?:wrong|jumbled|garbled|muddled|mixed up)|words ${WILL_NOT} (?:come|coming) out`,
        `${CANNOT} (?:(?:talk|speak) (?:right(?! now)|properly|straight)|get (?:my|the) words out|see (?:out of|anything$))`,
        `gone blind|seeing double|(?:vision|sight|everything)${GAP} (?:gone|went|going) (?:black|dark|blurry)|(?:worst|sudden|blinding) headache`,
        reportAttack('stroke(?! of)'),
      ),
    ],
  },
  {
    name: 'loss of consciousness',
    intent: 'request_help',
    required: [
      matchReport(
        `(?:${PERSON}${GAP} |^(?:\\w+ )?)(?:fainted|(?:pass|black)(?:ed|ing) out(?! (?:the|some|candy|flyers|cards)\\b)|unconscious|out cold|convulsing|seizing)`,
        '(?:going to|about to|fixing to|might|will|like i could) (?:faint|pass out|black out|collapse|keel over)',
        `(?:i|me) (?:am|feel|am feeling|have gone|(?:have come|came) over)(?: (?:very|ever|so|real|really|all|awful|terribly))* (?:dizzy|faint|woozy|light ?headed)|(?:room|everything)${GAP} spinning`,
        `(?:will not|cannot|not) (?:wake|waking) (?:him|her|my \\w+)|(?<!\\bi )(?:will not|is not|aint) (?:wak(?:e|ing)(?: up)?(?! up| before| until| till)|responding)(?<!(?:tablet|screen|tv|phone|computer|it) .{1,25})|(?:he|she|husband|wife) (?:will not|is not) (?:move|moving)$|${PERSON}${WIDE_GAP} unresponsive|no pulse`,
        `(?:my|blood) sugar${GAP} (?:crash\\w*|(?:too|very|real|really|so|way) (?:low|high)|low and)|had a (?:funny|bad|nasty) turn$`,
        `${reportAttack('seizure|convulsions?|fit$')}|(?:seizure|fit) (?:is )?coming`,
      ),
    ],
  },
];
