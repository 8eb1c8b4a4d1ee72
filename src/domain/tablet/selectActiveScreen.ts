import type { HelpPhase } from '../help';
import { MINUTE_MS } from '../time';

/** The screens that the recipient opens from Home or by voice. */
export type ChosenScreen =
  'callFamily' | 'photos' | 'companion' | 'music' | 'classes' | 'recentMessages' | 'setupChecklist';

export type TabletScreen =
  | 'helpCountdown'
  | 'call'
  | 'help'
  | 'meeting'
  | 'reminder'
  | 'timer'
  | 'checkIn'
  | 'newMessage'
  | ChosenScreen
  | 'night'
  | 'slideshow'
  | 'home';

export interface IdleState {
  chosenScreen: ChosenScreen | null;
  isNight: boolean;
  /** Speech, music, a video or a class is playing. */
  isPlaying: boolean;
  /** Time since the last touch or the end of playback. */
  idleMs: number;
  idleDelayMs: number;
}

export interface ScreenState extends IdleState {
  helpPhase: HelpPhase;
  hasCall: boolean;
  hasMeeting: boolean;
  hasDueReminder: boolean;
  isTimerRinging: boolean;
  isCheckInActive: boolean;
  hasNewMessage: boolean;
  hasPhotos: boolean;
  timeSinceTouchMs: number;
}

const NIGHT_WAKE_DURATION_MS = MINUTE_MS;
const MIN_CHOSEN_SCREEN_TIMEOUT_MS = 2 * MINUTE_MS;
const DAYTIME_SCREENS: ChosenScreen[] = ['companion', 'photos', 'music'];

export function isScreenAvailable(screen: ChosenScreen, isNight: boolean): boolean {
  return !(isNight && DAYTIME_SCREENS.includes(screen));
}

function getChosenScreenTimeout({ isNight, idleDelayMs }: IdleState): number {
  return isNight ? NIGHT_WAKE_DURATION_MS : Math.max(idleDelayMs, MIN_CHOSEN_SCREEN_TIMEOUT_MS);
}

/** Returns `chosenScreen` while it is still open, and null once idleness or night has closed it. */
export function selectOpenScreen(state: IdleState): ChosenScreen | null {
  const { chosenScreen, isNight, isPlaying, idleMs } = state;
  if (chosenScreen === null || !isScreenAvailable(chosenScreen, isNight)) return null;
  return isPlaying || idleMs < getChosenScreenTimeout(state) ? chosenScreen : null;
}

function selectIdleScreen(state: ScreenState): TabletScreen {
  if (state.isNight) return state.timeSinceTouchMs < NIGHT_WAKE_DURATION_MS ? 'home' : 'night';
  // A chosen screen that timed out returns to Home first, for a full idle delay.
  const homeIdleMs = state.idleMs - (state.chosenScreen ? getChosenScreenTimeout(state) : 0);
  return state.hasPhotos && homeIdleMs >= state.idleDelayMs ? 'slideshow' : 'home';
}

/** Picks the screen of a paired tablet, in order of priority. */
export function selectActiveScreen(state: ScreenState): TabletScreen {
  if (state.helpPhase === 'countdown') return 'helpCountdown';
  if (state.hasCall) return 'call';
  if (state.helpPhase === 'screen') return 'help';
  if (state.hasMeeting) return 'meeting';
  if (state.hasDueReminder) return 'reminder';
  if (state.isTimerRinging) return 'timer';
  if (state.isCheckInActive) return 'checkIn';
  if (state.hasNewMessage && !state.isNight) return 'newMessage';
  return selectOpenScreen(state) ?? selectIdleScreen(state);
}
