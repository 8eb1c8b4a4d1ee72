import type { FamilyAnswerRead } from '@/apis/generated';

import type { Occurrence } from '../../reminders/occurrences';
import type { Weather } from '../../weather';
import type { BrainTeaser, ContentSetName, TriviaQuestion } from '../companionContent';
import type { Moment } from '../spokenTime';
import type { Timer } from '../timers';

export interface Contact {
  account_id: string;
  display_name: string;
}

export interface ReminderDraft {
  title: string;
  startDate: string;
  timeLocal: string;
  rrule: string;
}

/** Everything that a reply may be based on. */
export interface DialogContext extends Moment {
  recipientName: string;
  caregiverName: string;
  isCompanionEnabled: boolean;
  /** Null until the first sync, when nothing is known about any day. */
  occurrences: Occurrence[] | null;
  meetings: { title: string; starts_at: string }[];
  timers: Timer[];
  weather: Weather | null;
  contacts: Contact[];
  familyAnswers: FamilyAnswerRead[];
  tracks: { title: string }[];
  isMusicPlaying: boolean;
  hasPhotos: boolean;
  hasVideos: boolean;
}

/** The question that Sunny has asked, which gives the next utterance its meaning. */
export type Question =
  | { kind: 'timer_duration'; label: string }
  | { kind: 'timer_to_cancel' }
  | { kind: 'reminder_title' | 'reminder_time'; request: string }
  | { kind: 'reminder_confirmation'; draft: ReminderDraft }
  | { kind: 'contact_name' | 'call_offer' | 'help_offer' }
  | { kind: 'day'; intent: 'get_schedule' | 'get_weather' }
  | { kind: 'trivia'; item: TriviaQuestion }
  | { kind: 'teaser'; item: BrainTeaser }
  | { kind: 'another_item'; setName: ContentSetName }
  | { kind: 'chat'; replies: string[] };

/** Another feature takes over the screen, and Sunny says nothing. */
export type Handoff =
  | { target: 'help' | 'home' | 'photos' | 'video' }
  | { target: 'call'; contact: Contact }
  | { target: 'music'; query: string };

export type Effect =
  | { type: 'set_timer'; label: string; durationS: number }
  | { type: 'cancel_timers'; ids: string[] }
  | { type: 'create_reminder'; draft: ReminderDraft }
  | { type: 'start_painting' }
  | { type: 'present_item'; setName: ContentSetName; introduction?: string }
  | { type: 'chat'; utterance: string };

/** The effect is carried out first, so that `text` only ever confirms what has happened. */
export interface Reply {
  handoff?: Handoff;
  effect?: Effect;
  text?: string;
  question?: Question;
  /** Shown as buttons. A tap is handled as if its text had been said. */
  suggestions?: string[];
}
