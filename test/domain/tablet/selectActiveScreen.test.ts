import { selectActiveScreen, type ScreenState } from '@/domain/tablet/selectActiveScreen';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

const RESTING_STATE: ScreenState = {
  helpPhase: 'idle',
  hasCall: false,
  hasMeeting: false,
  hasDueReminder: false,
  isTimerRinging: false,
  isCheckInActive: false,
  hasNewMessage: false,
  hasPhotos: true,
  chosenScreen: null,
  isNight: false,
  isPlaying: false,
  idleMs: 0,
  idleDelayMs: MINUTE_MS,
  timeSinceTouchMs: HOUR_MS,
};

test.each<[string, Partial<ScreenState>, string]>([
  ['the Help countdown covers a call', { helpPhase: 'countdown', hasCall: true }, 'helpCountdown'],
  ['a call takes over from Help', { helpPhase: 'screen', hasCall: true }, 'call'],
  ['Help covers a meeting', { helpPhase: 'screen', hasMeeting: true }, 'help'],
  ['the Help banner hides no reminder', { helpPhase: 'banner', hasDueReminder: true }, 'reminder'],
  [
    'a meeting stays up when a reminder is due',
    { hasMeeting: true, hasDueReminder: true },
    'meeting',
  ],
  ['a reminder covers a timer', { hasDueReminder: true, isTimerRinging: true }, 'reminder'],
  ['a timer covers a check-in', { isTimerRinging: true, isCheckInActive: true }, 'timer'],
  ['a check-in covers a message', { isCheckInActive: true, hasNewMessage: true }, 'checkIn'],
  [
    'a message covers a chosen screen',
    { hasNewMessage: true, chosenScreen: 'music' },
    'newMessage',
  ],
  ['a message waits for morning', { hasNewMessage: true, isNight: true }, 'night'],
  ['a reminder wakes the screen at night', { hasDueReminder: true, isNight: true }, 'reminder'],
  ['a touch at night shows Home', { isNight: true, timeSinceTouchMs: 59_000 }, 'home'],
  ['night returns a minute after a touch', { isNight: true, timeSinceTouchMs: 60_000 }, 'night'],
  ['night closes music', { isNight: true, chosenScreen: 'music', isPlaying: true }, 'night'],
  ['family can be called at night', { isNight: true, chosenScreen: 'callFamily' }, 'callFamily'],
  ['the slideshow starts after the idle delay', { idleMs: MINUTE_MS }, 'slideshow'],
  ['Home stays without photos', { idleMs: HOUR_MS, hasPhotos: false }, 'home'],
  ['an idle chosen screen returns Home', { chosenScreen: 'photos', idleMs: 2 * MINUTE_MS }, 'home'],
  [
    'playback keeps its screen',
    { chosenScreen: 'music', idleMs: HOUR_MS, isPlaying: true },
    'music',
  ],
])('%s', (_name, state, expectedScreen) => {
  expect(selectActiveScreen({ ...RESTING_STATE, ...state })).toBe(expectedScreen);
});
