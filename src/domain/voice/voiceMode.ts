/** How a tablet can be spoken to, or why it cannot. */
export type VoiceMode =
  'wake_phrase' | 'tap_to_talk' | 'permission_denied' | 'language_missing' | 'unsupported';

const WARNINGS: Record<VoiceMode, string | null> = {
  wake_phrase: null,
  tap_to_talk:
    'This tablet can\'t keep listening for "Hey Sunny". Tapping Speak on Sunny\'s screen still works.',
  permission_denied:
    "The microphone is turned off for Kinlight, so Sunny works by tap only. Allow it in the tablet's settings.",
  language_missing:
    "The tablet hasn't downloaded English speech recognition, so Sunny works by tap only. Download it from the tablet's setup checklist.",
  unsupported:
    "This tablet can't recognize speech without sending it to Apple or Google, so Sunny works by tap only.",
};

/** Returns the sentence that tells a caregiver why voice is limited, or null when it is not. */
export function getVoiceModeWarning(mode: VoiceMode | null | undefined): string | null {
  return mode ? WARNINGS[mode] : null;
}
