import { atom } from 'jotai';

import { isHomeMessageShown } from '@/domain/home/homeMessage';
import type { TileAvailability } from '@/domain/home/tiles';
import { isScreenAvailable } from '@/domain/tablet/selectActiveScreen';

import { classesUrlAtom } from './meetings';
import { isSetupPendingAtom } from './setupChecklist';
import { enabledFeaturesAtom, isNightAtom, tabletSettingsAtom, todayAtom } from './tablet';
import { isCompanionEnabledAtom } from './voice';

export interface HomeMessage {
  text: string;
  authorName: string;
}

export const homeMessageAtom = atom((get): HomeMessage | null => {
  const settings = get(tabletSettingsAtom);
  if (!isHomeMessageShown(settings, get(todayAtom))) return null;
  return {
    text: settings.home_message,
    authorName: settings.home_message_author_name ?? 'your family',
  };
});

export const tileAvailabilityAtom = atom((get): TileAvailability => {
  const isNight = get(isNightAtom);
  return {
    callFamily: get(enabledFeaturesAtom).includes('calls'),
    photos: isScreenAvailable('photos', isNight),
    companion: get(isCompanionEnabledAtom) && isScreenAvailable('companion', isNight),
    music: false,
    classes: get(classesUrlAtom) !== null,
    recentMessages: false,
    setupChecklist: get(isSetupPendingAtom),
  };
});
