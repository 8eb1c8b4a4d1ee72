/** Pattern sources that the distress rules share. They include dialect and broken grammar. */

const GAP_WORD = ' (?!(?:no|not|never|nearly|almost|used|fine|better)\\b)\\w+';

/** Up to three words that do not deny what follows: "my chest [is awful] tight". */
export const GAP = `(?:${GAP_WORD}){0,3}`;
export const WIDE_GAP = `(?:${GAP_WORD}){0,7}`;

export const CANNOT =
  '(?:(?:cannot|cannae|canna|caint|unable to|not able to|no can|hardly|barely|scarcely|struggling to)(?: (?:seem to|even|hardly|barely|really))?)';
export const WILL_NOT = '(?:will not|does not|do not|is not|are not|aint|not|no)';
export const PERSON =
  '(?:i|me|we|he|she|someone|somebody|husband|wife|m[ou]m|mother|dad|father|sister|brother|son|daughter|grand(?:ma|pa|mother|father|son|daughter)|child|kid|friend|roommate|neighbor|aide|nurse|man|woman|lady)';
export const POSSESSIVE = '(?:my|me|his|her)';
export const LIMB =
  '(?:arms?|hands?|wrists?|elbow|shoulder|hip|legs?|knees?|ankle|foot|feet|fingers?|thumb)';
export const BODY_PART = `(?:${LIMB}|head|forehead|face|eyes?|nose|mouth|neck|back|ribs?|side)`;
export const ROOM =
  '(?:house|home|apartment|flat|building|room|bedroom|bathroom|kitchen|hall|hallway|basement|garage|attic)';
