import { atom } from 'jotai';

import { zFamilyAnswerRead } from '@/apis/generated/zod.gen';
import type { DialogContext } from '@/domain/voice/dialog/types';
import { isAnswerExpired } from '@/domain/voice/familyAnswers';

import { callableContactsAtom } from './call';
import { nowAtom } from './clock';
import { meetingScheduleAtom } from './meetings';
import { hasTracksAtom, isMusicPlayingAtom, tracksAtom } from './music';
import { createPersistedAtom } from './persistence';
import { hasPhotosAtom } from './photos';
import { occurrencesAtom, reminderScheduleAtom } from './reminderAtoms';
import { recipientNameAtom, tabletProfileAtom, timezoneAtom, todayAtom } from './tablet';
import { hasVideoMessagesAtom } from './tabletMessages';
import { timersAtom } from './timers';
import { isCompanionEnabledAtom } from './voice';
import { weatherAtom } from './weather';

export const familyAnswersAtom = createPersistedAtom(
  'familyAnswers',
  zFamilyAnswerRead.array(),
  [],
);

/** Read it when an utterance arrives. A subscriber would render every second. */
export const dialogContextAtom = atom((get): DialogContext => {
  const owner = get(tabletProfileAtom)?.contacts.find(({ role }) => role === 'owner');
  const today = get(todayAtom);
  return {
    now: get(nowAtom),
    timezone: get(timezoneAtom),
    recipientName: get(recipientNameAtom),
    caregiverName: owner?.display_name || 'your caregiver',
    isCompanionEnabled: get(isCompanionEnabledAtom),
    occurrences: get(reminderScheduleAtom) && get(occurrencesAtom),
    meetings: get(meetingScheduleAtom).meetings,
    timers: get(timersAtom),
    weather: get(weatherAtom),
    contacts: get(callableContactsAtom),
    familyAnswers: get(familyAnswersAtom).filter((answer) => !isAnswerExpired(answer, today)),
    tracks: get(hasTracksAtom) ? get(tracksAtom) : [],
    isMusicPlaying: get(isMusicPlayingAtom),
    hasPhotos: get(hasPhotosAtom),
    hasVideos: get(hasVideoMessagesAtom),
  };
});
