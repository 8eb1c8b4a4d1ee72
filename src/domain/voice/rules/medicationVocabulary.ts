import type { Matcher } from '../intents';
import { matchAny } from '../patterns';
import { listUnknownWords, toWordSet } from '../vocabulary';

const MEDICATION_FORMS = [
  'medic(?:ine|ation)s?|meds?|pills?|(?<!best |android |buy )tablets(?! (?:did|sold|for (?:kids|reading)))|capsules?|caplets?|prescri(?:ptions?|bed)|drugs?(?! (?:stores?|dealers?|lords?|tests?|cartels?))',
  'inhalers?|nebulizer|injections?|suppositor(?:y|ies)|ointment|lozenges?|(?:eye|ear) ?drops?',
  'nasal spray|cough (?:syrup|mixture)|puffs(?= or| of| a day)|infusions?|intravenous\\w*|subcutaneous\\w*|sublingual\\w*|enemas?|ophthalmic|topical|transdermal|otc|over the counter|spacer|diskus|flexpen|nph|syringes?',
];

const MEDICATION_CLASSES = [
  'pain ?killers?|pain relievers?|blood thinners?|beta blockers?|muscle relax\\w+|sleep aids?',
  'anti ?(?:biotic|depressant|histamine|coagulant|inflammator|psychotic|viral|fungal)\\w*|antacids?',
  'laxatives?|stool softeners?|diuretics?|statins?|steroids?|opioids?|opiates?|nsaids?|maois?|ssris?|ppis?|benzo\\w+|ace inhibitors?|narcotics?|hormones?|sedatives?',
  'decongestants?|probiotics?|supplements?|multivitamins?|birth control|chemo\\w*',
];

/** Endings of international nonproprietary names, which identify generic drugs that no list holds. */
const GENERIC_NAME_STEMS = [
  'pril|sartan|[aio]lol|dipine|statine?|azole?|tidine|[ai]dine|cill?in|[my][yi]cin|cycline|xacin|[aeo]vir',
  'azepam|zolam|oxetine|triptyline|pramine|faxine|[ai]pine|idone|odone|orphone|adol|caine|profen',
  'fenac|oxicam|coxib|[ai]sone|olone|onide|semide|thiazide|actone|formin|gliptin|flozin|glutide',
  'izide|parin|xaban|gatran|grel|[uo]mab|tinib|dronate|triptan|setron|[lz]osin|steride|afil',
  'terol|tropium|lukast|[aiy]zine|pentin?e?|gabalin|prost|thyroxine|barbital|phetamine|phrine',
  'cobalamin|ciferol|diol|codene|[dr]amine|zosine|zodone|peridol|stigmine|giline|platin|taxel|rubicin',
  'lutamide|trozole|vudine|[ao]zepine|phylline|xolol|zolamide|fibrate|glitazone|sterone|gestrel|nacin|cept',
];

const COMMON_NAMES = [
  'aspi?rin|acetaminophen|paracet[ae]mol|naproxen|codeine|morphine|fentanyl|methadone|buprenorphine',
  'naloxone|naltrexone|warfa?rin|digoxin|insulin|lithium|levodopa|carbidopa|donepezil|memantine',
  'sertraline|(?:es)?citalopram|bupropion|buspirone|zolpidem|melatonin|diltiazem|verapamil',
  'amiodarone|nitroglycerine?|isosorbide|allopurinol|colchicine|methotrexate|hydroxychloroquine',
  'baclofen|cyclobenzaprine|methocarbamol|lamotrigine|levetiracetam|topiramate|phenytoin|haloperidol',
  'oxybut[iy]nin|cephalexin|cef[a-z]{4,}|nitrofurantoin|diphenhydramine|guaifenesin|loperamide',
  'estradiol|estrogen|progesterone|testosterone|tamoxifen|glimepiride|glyburide|ezetimibe|fenofibrate',
  'senna|niacin|folic acid|fish oil|glucosamine|ferrous|phentermine|ropinirole',
  'tylenol|advil|motrin|aleve|excedrin|benadryl|claritin|zyrtec|allegra|sudafed|mucinex|nyquil|tums',
  'miralax|metamucil|dulcolax|colace|imodium|pepcid|prilosec|nexium|zantac|protonix|coumadin|eliquis',
  'xarelto|plavix|pradaxa|lipitor|crestor|zocor|lasix|norvasc|toprol|coreg|entresto|synthroid|lantus',
  'humalog|novolog|januvia|jardiance|ozempic|trulicity|xanax|ativan|valium|klonopin|ambien|lunesta',
  'zoloft|prozac|lexapro|paxil|cymbalta|wellbutrin|effexor|seroquel|abilify|aricept|namenda|adderall',
  'ritalin|lyrica|neurontin|tegretol|depakote|keppra|percocet|vicodin|norco|oxycontin|dilaudid|ultram',
  'suboxone|celebrex|voltaren|flexeril|fosamax|prolia|flomax|viagra|cialis|spiriva|advair|symbicort',
  'ventolin|flonase|singulair|bactrim|cipro|keflex|augmentin|zofran|humira|epipen|shingrix|botox',
  'gravol|dramamine|meclizine|sucralfate|simethicone|bisacodyl|docusate|lactulose|psyllium|mesalamine',
  'metoclopramide|dicyclomine|hyoscyamine|benzonatate|dextromethorphan|pseudoephedrine|nystatin|mupirocin',
  'terbinafine|permethrin|ivermectin|tretinoin|clobetasol|minoxidil|nicotine|varenicline|modafinil',
  'methylphenidate|carisoprodol|metaxalone|valproate|divalproex|primidone|pramipexole|benztropine|zopiclone',
  'ranolazine|flecainide|bumetanide|chlorthalidone|triamterene|indapamide|gemfibrozil|tolterodine|mirabegron',
  'azathioprine|tacrolimus|cyclosporine?|leflunomide|febuxostat|indomethacin|ketorolac|etodolac|nabumetone',
  'biotin|ginkgo|ginseng|st john wort|coq 10|b 12|cbd|kratom|heroin|hctz|hcl',
  'bayer|pepto|maalox|mylanta|robitussin|dayquil|afrin|neosporin|unisom|zithromax|z ?pack|amoxil|flagyl',
  'levaquin|macrobid|diflucan|valtrex|tamiflu|paxlovid|medrol|lopressor|cozaar|diovan|cardizem|imdur',
  'brilinta|lovenox|zetia|repatha|glucophage|farxiga|victoza|mounjaro|wegovy|levemir|tresiba|toujeo',
  'celexa|remeron|buspar|trintellix|risperdal|zyprexa|latuda|lamictal|topamax|dilantin|sinemet|requip',
  'restoril|concerta|vyvanse|imitrex|toradol|mobic|robaxin|zanaflex|soma|lidoderm|narcan|chantix|boniva',
  'reclast|premarin|myrbetriq|linzess|reglan|phenergan|prevacid|breo|trelegy|flovent|enbrel|xalatan|restasis',
  'calpol|piriton|nurofen|gaviscon|rennies?|lemsip|co codamol|senokot|haldol|preparation h|gas x',
  'atenolol|acyclovir|chlorhexidine|clindamycin|fluorouracil|hydroxyurea|isoniazid|rifampin|linezolid',
  'epinephrine|atropine|scopolamine|ketamine|propofol|glucagon|heparin|calcitriol|methimazole|cabergoline',
  'clomiphene|misoprostol|megestrol|levonorgestrel|cholestyramine|ursodiol|sevelamer|acarbose|dapsone',
  'polyethylene glycol|milk of magnesia|epsom salts?|benzoyl peroxide|salicylic|ascorbic|valerian|echinacea',
  '(?:sodium|potassium|magnesium|calcium) (?:chloride|citrate|carbonate|bicarbonate|sulfate|oxide|gluconate)',
  'actonel|evista|forteo|arimidex|femara|lupron|accutane|aldactone|benicar|bystolic|lanoxin|multaq|tikosyn',
  'actos|amaryl|invokana|tradjenta|byetta|levoxyl|carafate|amitiza|movantik|vesicare|detrol|avodart|proscar',
  'elavil|pristiq|luvox|geodon|strattera|exelon|mirapex|lortab|nucynta|fioricet|skelaxin|plaquenil|xeljanz',
  'combivent|atrovent|pulmicort|proair|qvar|nasacort|xyzal|atarax|vistaril|tessalon|lumigan|nicoderm|nicorette',
];

export const DRUG_NAME = matchAny(
  `(?!magazine|alpine|lupine|supine|sardine|serpentine|turpentine|cuisine|cocaine|concept|accept|except|intercept|precept)[a-z]{2,}(?:${GENERIC_NAME_STEMS.join('|')})`,
  ...COMMON_NAMES,
);

export const HEALTH_COMPLAINT =
  '(?:pain|\\w*aches?|migraines?|cold|cough|fever|sleep|insomnia|nausea|heartburn|reflux|allergies|arthritis|gout|constipation|diarrhea|diabetes|blood pressure|cholesterol|anxiety|depression|infection|rash|itch\\w*|cramps)';

export const VACCINE = matchAny(
  'vaccin(?:es?|ations?)|immunizations?',
  '(?:flu|booster|tetanus|shingles|pneumonia|covid|allergy|cortisone|depo|hep(?:atitis)?(?: [abc])?) (?:shots?|boosters?|jabs?|series)',
  'tetanus|hep(?:atitis)? [ab]|tdap|dtap|mmr|hpv|prevnar|pneumovax|zostavax|gardasil',
);

const NUTRIENT = matchAny(
  'vitamins?|vit|calcium|potassium|magnesium|zinc|iron|tur?meric|fiber|dhea|omega 3|saw palmetto|collagen|selenium|folate|lutein|lysine|creatine|caffeine|oxygen',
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
