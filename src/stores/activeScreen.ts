import { atom } from 'jotai';

import { selectActiveScreen } from '@/domain/tablet/selectActiveScreen';

import { idleStateAtom, timeSinceTouchAtom } from './activity';
import { isCallActiveAtom } from './call';
import { isCheckInActiveAtom } from './checkIn';
import { helpPhaseAtom } from './help';
import { activeMeetingAtom } from './meetings';
import { hasPhotosAtom } from './photos';
import { dueRemindersAtom } from './reminderAtoms';
import { hasNewMessageAtom } from './tabletMessages';
import { isTimerRingingAtom } from './timers';

export const activeScreenAtom = atom((get) =>
  selectActiveScreen({
    ...get(idleStateAtom),
    timeSinceTouchMs: get(timeSinceTouchAtom),
    helpPhase: get(helpPhaseAtom),
    hasCall: get(isCallActiveAtom),
    hasMeeting: get(activeMeetingAtom) !== null,
    hasDueReminder: get(dueRemindersAtom).length > 0,
    isTimerRinging: get(isTimerRingingAtom),
    isCheckInActive: get(isCheckInActiveAtom),
    hasNewMessage: get(hasNewMessageAtom),
    hasPhotos: get(hasPhotosAtom),
  }),
);
