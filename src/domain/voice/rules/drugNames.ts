import type { Matcher } from '../intents';
import { matchAny } from '../patterns';
import { findIntendedWord } from '../spelling';
import { listUnknownWords, toWordSet } from '../vocabulary';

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
  ...toWordSet(`
    abilify acarbose accutane acetaminophen actonel actos acyclovir adderall advair advil afrin
    albuterol aldactone alendronate aleve allegra allopurinol alprazolam amaryl ambien amiodarone
    amitiza amitriptyline amlodipine amoxicillin amoxil apixaban aricept arimidex aripiprazole
    ascorbic aspirin atarax atenolol ativan atorvastatin atropine atrovent augmentin avodart
    azathioprine azithromycin baclofen bactrim bayer benadryl benicar benzonatate benztropine biotin
    bisacodyl boniva botox breo brilinta bumetanide buprenorphine bupropion buspar buspirone byetta
    bystolic cabergoline calcitriol calpol carafate carbamazepine carbidopa cardizem carisoprodol
    carvedilol cbd celebrex celecoxib celexa cephalexin cetirizine chantix chlorhexidine
    chlorthalidone cholestyramine cialis cipro ciprofloxacin citalopram claritin clindamycin
    clobetasol clomiphene clonazepam clonidine clopidogrel codeine colace colchicine combivent
    concerta coreg coumadin cozaar crestor cyclobenzaprine cyclosporine cymbalta dapsone dayquil
    depakote detrol dexamethasone dextromethorphan diazepam diclofenac dicyclomine diflucan digoxin
    dilantin dilaudid diltiazem diovan diphenhydramine divalproex docusate donepezil doxycycline
    dramamine dulcolax duloxetine echinacea effexor elavil eliquis enalapril enbrel entresto
    epinephrine epipen escitalopram esomeprazole estradiol estrogen etodolac evista excedrin exelon
    ezetimibe famotidine farxiga febuxostat femara fenofibrate fentanyl ferrous finasteride fioricet
    flagyl flecainide flexeril flomax flonase flovent fluconazole fluorouracil fluoxetine
    fluticasone forteo fosamax furosemide gabapentin gaviscon gemfibrozil geodon ginkgo ginseng
    glimepiride glipizide glucagon glucophage glucosamine glyburide gravol guaifenesin haldol
    haloperidol hcl hctz heparin heroin humalog humira hydralazine hydrochlorothiazide hydrocodone
    hydrocortisone hydromorphone hydroxychloroquine hydroxyurea hydroxyzine hyoscyamine ibuprofen
    imdur imitrex imodium indapamide indomethacin insulin invokana isoniazid isosorbide ivermectin
    januvia jardiance keflex keppra ketamine ketorolac klonopin kratom lactulose lamictal
    lamotrigine lanoxin lansoprazole lantus lasix latanoprost latuda leflunomide lemsip levaquin
    levemir levetiracetam levodopa levofloxacin levonorgestrel levothyroxine levoxyl lexapro
    lidocaine lidoderm linezolid linzess lipitor lisinopril lithium loperamide lopressor loratadine
    lorazepam lortab losartan lovenox lumigan lunesta lupron luvox lyrica maalox macrobid meclizine
    medrol megestrol melatonin meloxicam memantine mesalamine metamucil metaxalone metformin
    methadone methimazole methocarbamol methotrexate methylphenidate metoclopramide metoprolol
    metronidazole minoxidil mirabegron miralax mirapex mirtazapine misoprostol mobic modafinil
    montelukast morphine motrin mounjaro movantik mucinex multaq mupirocin mylanta myrbetriq
    nabumetone naloxone naltrexone namenda naproxen narcan nasacort neosporin neurontin nexium
    niacin nicoderm nicorette nicotine nifedipine nitrofurantoin nitroglycerin norco norvasc novolog
    nucynta nurofen nyquil nystatin olanzapine omeprazole ondansetron oxybutynin oxycodone oxycontin
    ozempic pantoprazole paracetamol paroxetine paxil paxlovid penicillin pepcid pepto percocet
    permethrin phenergan phentermine phenytoin piriton plaquenil plavix pradaxa pramipexole
    pravastatin prednisolone prednisone pregabalin premarin prevacid prilosec primidone pristiq
    proair progesterone prolia propofol propranolol proscar protonix prozac pseudoephedrine psyllium
    pulmicort quetiapine qvar ramipril ranitidine ranolazine reclast reglan remeron repatha requip
    restasis restoril rifampin risperdal risperidone ritalin rivaroxaban robaxin robitussin
    ropinirole rosuvastatin salicylic scopolamine senna senokot seroquel sertraline sevelamer
    shingrix sildenafil simethicone simvastatin sinemet singulair sitagliptin skelaxin soma spiriva
    spironolactone strattera suboxone sucralfate sudafed sumatriptan symbicort synthroid tacrolimus
    tamiflu tamoxifen tamsulosin tegretol terbinafine tessalon testosterone tikosyn tizanidine
    tolterodine topamax topiramate toprol toradol toujeo tradjenta tramadol trazodone trelegy
    tresiba tretinoin triamterene trintellix trulicity tums tylenol ultram unisom ursodiol
    valacyclovir valerian valium valproate valsartan valtrex varenicline venlafaxine ventolin
    verapamil vesicare viagra vicodin victoza vistaril voltaren vyvanse warfarin wegovy wellbutrin
    xalatan xanax xarelto xeljanz xyzal zanaflex zantac zetia zithromax zocor zofran zoloft zolpidem
    zopiclone zyprexa zyrtec
  `),
];

const NAME_PHRASES = [
  'nitro (?:paste|patch|spray|tabs?)|cef[a-z]{4,}|folic acid|fish oil|st john wort|coq 10|b 12|z ?pack|rennies?|co codamol',
  'preparation h|gas x|polyethylene glycol|milk of magnesia|epsom salts?|benzoyl peroxide',
  '(?:sodium|potassium|magnesium|calcium) (?:chloride|citrate|carbonate|bicarbonate|sulfate|oxide|gluconate)',
];

export const DRUG_NAME = matchAny(
  `(?!cholesterol|mongrel|magazine|alpine|lupine|supine|sardine|serpentine|turpentine|cuisine|cocaine|concept|accept|except|intercept|precept)[a-z]{2,}(?:${GENERIC_NAME_STEMS.join('|')})`,
  ...COMMON_NAMES,
  ...NAME_PHRASES,
);

/** Words and names that are spelled almost like one of `COMMON_NAMES`. */
const NEAR_SPELLINGS = toWordSet(`
  ability actors allegro ambient aspiring augmented augmenting bacterium concert concerted
  concertina concerto concertos concerts creator dioxin dramatize gravel herein heroic heroine
  insulting lanolin lyrical lyrics preparing raglan recast restoring singular unison wayfaring
`);

function isMisspelledDrugName(word: string): boolean {
  return !NEAR_SPELLINGS.has(word) && findIntendedWord(word, COMMON_NAMES) !== undefined;
}

export const MISSPELLED_DRUG_NAME: Matcher = {
  test: (text) => listUnknownWords(text).some(isMisspelledDrugName),
};
