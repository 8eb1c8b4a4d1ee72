import type { Matcher } from '../intents';
import { matchAny } from '../patterns';
import { listUnknownWords, toWordSet } from '../vocabulary';
import { DRUG_NAME } from './drugNames';

const MEDICATION_FORMS = [
  '(?<!the best |prize in )medic(?:ine|ation)s?(?! (?:balls?|man|men))|meds?|pills?(?! bugs?)',
  '(?<!best |android |buy )tablets(?! (?:did|sold|for (?:kids|reading)))',
  '(?<!time |space )capsules?(?! wardrobe)|caplets?|prescri(?:ptions?|bed)(?! (?:sun)?glasses)',
  'drugs?(?! (?:stores?|sniffing|dealers?|lords?|tests?|cartels?))',
  'inhalers?|nebulizer|(?<!fuel )injections?|suppositor(?:y|ies)|ointment|lozenges?',
  '(?:eye|ear) ?drops?',
  'nasal spray|cough (?:syrup|mixture)|puffs(?= or| of| a day)|infusions?|intravenous\\w*',
  'subcutaneous\\w*|sublingual\\w*|enemas?|ophthalmic|topical|transdermal|otc',
  '(?<!all )over the counter|spacer|diskus|flexpen|nph|syringes?',
];

const MEDICATION_CLASSES = [
  'pain ?killers?|pain relievers?|blood thinners?|beta blockers?|muscle relax\\w+|sleep aids?',
  'anti ?(?:biotic|depressant|histamine|coagulant|inflammator|psychotic|viral|fungal)\\w*',
  'antacids?',
  'laxatives?|stool softeners?|diuretics?|statins?|steroids?|opioids?|opiates?|nsaids?|maois?',
  'ssris?|ppis?|benzo\\w+|ace inhibitors?|narcotics?|hormones?|sedatives?',
  'decongestants?|probiotics?|supplements?|multivitamins?|birth control|chemo\\w*',
];

export const HEALTH_COMPLAINT =
  '(?:pain|\\w*aches?|migraines?|cold|cough|fever|sleep|insomnia|nausea|heartburn|reflux|allergies|arthritis|gout|constipation|diarrhea|diabetes|blood pressure|cholesterol|anxiety|depression|infection|rash|itch\\w*|cramps)';

export const VACCINE = matchAny(
  'vaccin(?:es?|ations?)|immunizations?',
  '(?:flu|booster|tetanus|shingles|pneumonia|covid|allergy|cortisone|depo|hep(?:atitis)?(?: [abc])?) (?:shots?|boosters?|jabs?|series)',
  'tetanus|hep(?:atitis)? [ab]|tdap|dtap|mmr|hpv|prevnar|pneumovax|zostavax|gardasil',
);

const NUTRIENT = matchAny(
  'vitamins?|vit|calcium|potassium|magnesium|zinc|iron|tur?meric|fiber|elderberry|primrose|dhea',
  'omega 3|saw palmetto|collagen|selenium|folate|lutein|lysine|creatine|caffeine|oxygen',
);
const PRODUCT_NAME_ENDING =
  /(?:[aeiouy][xlcq]|[aioy]n|[aiy]ne|[aeio]d|ide|one|[aioy]r|[aiouy]m|rm|[oe]t|ant|ect|is|[aio]|a[cst]e|ess|ly|[eiu]se|em)$/;
const ENGLISH_ENDING =
  /(?:[st]ion|ful|tant|[cinrt]al|man|ed|[nl]ess|ator|oo[dlmn]|ai[ln]|ea[dmn]|[^e]ly)$/;
const ENGLISH_WORDS = toWordSet(`
  someone anyone everyone phone iphone alone stone often online machine internet excel pasta pizza
  bacon onion lemon salmon banana potato tomato vodka salad cinnamon sugar flour vinegar chocolate
  video photo radio piano guitar camera music travel season person reason gasoline alcohol america
  china canada mexico japan london paris amazon netflix dollar ticket market budget carpet toilet
  place space state extra hotel protein plastic public electric instagram paypal bitcoin
  sushi ammonia basil stress comet garlic brazil elephant plant restaurant project
`);
/** A word that follows one of these is a common noun, a location or a verb. */
const FRAME_WORDS = toWordSet('an the my your his her our in at to from i you');

function isShapedLikeProductName(word: string): boolean {
  return (
    word.length >= 5 &&
    PRODUCT_NAME_ENDING.test(word) &&
    !ENGLISH_ENDING.test(word) &&
    !ENGLISH_WORDS.has(word)
  );
}

/**
 * A nutrient, or a word shaped like a product name outside such a frame. No list holds
 * every brand and misspelling, so beside a verb of use this stands in for one.
 */
export const POSSIBLE_DRUG_NAME: Matcher = {
  test(text) {
    const words = text.split(' ');
    const bareWords = words.filter((_, index) => !FRAME_WORDS.has(words[index - 1] ?? ''));
    return (
      NUTRIENT.test(text) || listUnknownWords(bareWords.join(' ')).some(isShapedLikeProductName)
    );
  },
};

/** Any mention of a medication: by form, by class or by name. */
export const MEDICATION = matchAny(...MEDICATION_FORMS, ...MEDICATION_CLASSES, DRUG_NAME.source);
