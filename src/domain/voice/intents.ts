export type Intent =
  | 'request_help'
  | 'ask_dosing_advice'
  | 'get_medication_record'
  | 'set_timer'
  | 'cancel_timer'
  | 'get_timer'
  | 'create_reminder'
  | 'change_reminder'
  | 'get_schedule'
  | 'get_time'
  | 'get_date'
  | 'get_weather'
  | 'play_music'
  | 'stop_music'
  | 'play_video'
  | 'show_photos'
  | 'start_call'
  | 'tell_joke'
  | 'start_trivia'
  | 'start_brain_teaser'
  | 'start_painting'
  | 'none';

export type Matcher = Pick<RegExp, 'test'>;

/** One kind of phrasing. Its patterns are tested against the result of `normalizeUtterance`. */
export interface IntentRule {
  name: string;
  intent: Intent;
  /** Every pattern must match. */
  required: readonly Matcher[];
  /** The rule does not apply when any of these matches. */
  excluded?: readonly Matcher[];
}
