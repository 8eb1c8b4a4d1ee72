import { matchAny } from '../patterns';

const MEDICATION_FORMS = [
  'medic(?:ine|ation)s?|meds?|pills?|(?<!best |android |buy )tablets|capsules?|caplets?|prescri(?:ptions?|bed)|drugs?(?! (?:stores?|dealers?|lords?|tests?|cartels?))',
  'inhalers?|nebulizer|injections?|suppositor(?:y|ies)|ointment|lozenges?|(?:eye|ear) ?drops?',
  'nasal spray|cough syrup|infusions?|intravenous\\w*|subcutaneous\\w*|sublingual\\w*|enemas?',
];

const MEDICATION_CLASSES = [
  'pain ?killers?|pain relievers?|blood thinners?|beta blockers?|muscle relax\\w+|sleep aids?',
  'anti ?(?:biotic|depressant|histamine|coagulant|inflammator|psychotic|viral|fungal)\\w*|antacids?',
  'laxatives?|stool softeners?|diuretics?|statins?|steroids?|opioids?|opiates?|nsaids?|sedatives?',
  'decongestants?|probiotics?|supplements?|multivitamins?|birth control|chemo\\w*',
];

/** Endings of international nonproprietary names, which identify generic drugs that no list holds. */
const GENERIC_NAME_STEMS = [
  'pril|sartan|[aio]lol|dipine|statin|azole|tidine|[ai]dine|cillin|[my][yi]cin|cycline|xacin|[aeo]vir',
  'azepam|zolam|oxetine|triptyline|pramine|faxine|[ai]pine|idone|odone|orphone|adol|caine|profen',
  'fenac|oxicam|coxib|[ai]sone|olone|onide|semide|thiazide|actone|formin|gliptin|flozin|glutide',
  'izide|parin|xaban|gatran|grel|[uo]mab|tinib|dronate|triptan|setron|[lz]osin|steride|afil',
  'terol|tropium|lukast|[aiy]zine|pentin?e?|gabalin|prost|thyroxine|barbital|phetamine|phrine',
  'cobalamin|ciferol|diol|codene|[dr]amine|zosine|zodone|peridol|stigmine|giline|platin|taxel|rubicin',
  'lutamide|trozole|vudine|[ao]zepine|phylline|xolol|zolamide|fibrate|glitazone|sterone|gestrel|nacin|cept',
];

const COMMON_NAMES = [
  'aspirin|acetaminophen|paracetamol|naproxen|codeine|morphine|fentanyl|methadone|buprenorphine',
  'naloxone|naltrexone|warfarin|digoxin|insulin|lithium|levodopa|carbidopa|donepezil|memantine',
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
];

export const DRUG_NAME = matchAny(
  `(?!magazine|alpine|lupine|supine|sardine|serpentine|turpentine|cuisine|cocaine|concept|accept|except|intercept|precept)[a-z]{2,}(?:${GENERIC_NAME_STEMS.join('|')})`,
  ...COMMON_NAMES,
);

export const VACCINE = matchAny(
  'vaccin(?:es?|ations?)|immunizations?',
  '(?:flu|booster|tetanus|shingles|pneumonia|covid|allergy|cortisone) (?:shots?|boosters?)',
);

/** A nutrient, or a word with a chemical ending. It counts only beside a verb of use. */
export const CHEMICAL_NAME = matchAny(
  'vitamins?|vit|calcium|potassium|magnesium|zinc|iron|turmeric',
  '(?!gasoline|trampoline|limousine|magazine|nectarine|tangerine|margarine|submarine|discipline|timeline|determine|examine)[a-z]{2,}[aeiouy](?:[cdfglmnprstvxz]|th|ph|[bdpt]r)(?:ol|ine?|ide|one|il|ium|ex|ix)',
);

/** Any mention of a medication: by form, by class or by name. */
export const MEDICATION = matchAny(...MEDICATION_FORMS, ...MEDICATION_CLASSES, DRUG_NAME.source);
