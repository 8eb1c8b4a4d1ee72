import { useAtomValue } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Users from 'lucide-react-native/icons/users';

import { REMINDER_KIND_STYLES } from '@/components/reminderKindStyles';
import type { ColorName } from '@/config/tokens';
import { formatUpcomingTime } from '@/domain/home/upcomingTime';
import { formatLocalDate, formatTime } from '@/domain/time';
import { currentMinuteAtom } from '@/stores/clock';
import { nextMeetingAtom } from '@/stores/meetings';
import {
  lastMedicationDoneAtom,
  nextReminderAtom,
  reminderResumeDateAtom,
} from '@/stores/reminderAtoms';
import { timezoneAtom } from '@/stores/tablet';

export interface SummaryRow {
  icon: LucideIcon;
  color: ColorName;
  prefix: string;
  title: string;
  detail: string;
}

export function formatSummary(rows: SummaryRow[]): string {
  return rows.map(({ prefix, title, detail }) => `${prefix}${title}, ${detail}.`).join(' ');
}

/** Guards against a double dose: what was taken today, and what comes next. */
export function useReminderSummary(): SummaryRow[] {
  const now = useAtomValue(currentMinuteAtom);
  const timezone = useAtomValue(timezoneAtom);
  const lastDose = useAtomValue(lastMedicationDoneAtom);
  const nextReminder = useAtomValue(nextReminderAtom);
  const resumeDate = useAtomValue(reminderResumeDateAtom);
  const nextMeeting = useAtomValue(nextMeetingAtom);
  const meetingStartsAt = nextMeeting ? Date.parse(nextMeeting.starts_at) : Infinity;
  const rows: SummaryRow[] = [];

  if (lastDose?.actedAt) {
    const detail = `done at ${formatTime(lastDose.actedAt, timezone)}`;
    rows.push({ icon: Check, color: 'green', prefix: '', title: lastDose.title, detail });
  }
  if (resumeDate) {
    const detail = `until ${formatLocalDate(resumeDate)}`;
    rows.push({ icon: Pause, color: 'orange', prefix: '', title: 'Reminders are paused', detail });
  } else if (nextMeeting && meetingStartsAt < (nextReminder?.promptAt ?? Infinity)) {
    const detail = formatUpcomingTime(meetingStartsAt, now, timezone);
    rows.push({ icon: Users, color: 'blue', prefix: 'Next: ', title: nextMeeting.title, detail });
  } else if (nextReminder) {
    const { icon, color } = REMINDER_KIND_STYLES[nextReminder.kind];
    const detail = formatUpcomingTime(nextReminder.promptAt, now, timezone);
    rows.push({ icon, color, prefix: 'Next: ', title: nextReminder.title, detail });
  }
  return rows;
}
