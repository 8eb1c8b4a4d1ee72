import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';

import { FONT_FAMILIES } from './tokens';

export const FONT_SOURCES = {
  [FONT_FAMILIES.medium]: SpaceGrotesk_500Medium,
  [FONT_FAMILIES.bold]: SpaceGrotesk_700Bold,
};
