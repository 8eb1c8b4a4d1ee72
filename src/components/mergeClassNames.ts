import { extendTailwindMerge } from 'tailwind-merge';

import { RADII } from '@/config/tokens';

/** Joins Tailwind classes; of two that set the same property, the later one is kept. */
export const mergeClassNames = extendTailwindMerge({
  extend: { theme: { borderRadius: Object.keys(RADII) } },
});
