import { atom } from 'jotai';

import { isHomeMessageShown } from '@/domain/home/homeMessage';
import type { TileAvailability } from '@/domain/home/tiles';
import { flattenLines } from '@/domain/messages/inbox';
import { isScreenAvailable } from '@/domain/tablet/selectActiveScreen';

import { callableContactsAtom } from './call';
import { classesUrlAtom } from './meetings';
import { hasTracksAtom } from './music';
import { isSetupPendingAtom } from './setupChecklist';
import { isNightAtom, tabletSettingsAtom, todayAtom } from './tablet';
import { inboxAtom } from './tabletMessages';
import { isCompanionEnabledAtom } from './voice';

export interface HomeMessage {
  text: string;
  authorName: string;
}

export const homeMessageAtom = atom((get): HomeMessage | null => {
  const settings = get(tabletSettingsAtom);
  if (!isHomeMessageShown(settings, get(todayAtom))) return null;
  return {
    text: flattenLines(settings.home_message),
    authorName: settings.home_message_author_name ?? 'Family',
  };
});

export const tileAvailabilityAtom = atom((get): TileAvailability => {
  const isNight = get(isNightAtom);
  return {
    callFamily: get(callableContactsAtom).length > 0,
    photos: isScreenAvailable('photos', isNight),
    companion: get(isCompanionEnabledAtom) && isScreenAvailable('companion', isNight),
    music: get(hasTracksAtom) && isScreenAvailable('music', isNight),
    classes: get(classesUrlAtom) !== null,
    recentMessages: get(inboxAtom).length > 0,
    setupChecklist: get(isSetupPendingAtom),
  };
});
