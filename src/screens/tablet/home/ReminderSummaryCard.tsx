import { useAtomValue } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconBox } from '@/components/IconBox';
import { REMINDER_KIND_STYLES } from '@/components/reminderKindStyles';
import { StrongText } from '@/components/StrongText';
import { TabletCard } from '@/components/tablet/TabletCard';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import type { ColorName } from '@/config/tokens';
import { formatUpcomingTime } from '@/domain/home/upcomingTime';
import { formatLocalDate, formatTime } from '@/domain/time';
import { currentMinuteAtom } from '@/stores/clock';
import {
  lastMedicationDoneAtom,
  nextReminderAtom,
  reminderResumeDateAtom,
} from '@/stores/reminderAtoms';
import { timezoneAtom } from '@/stores/tablet';

interface SummaryRowProps {
  icon: LucideIcon;
  color: ColorName;
  children: ReactNode;
  detail: string;
}

/** `detail` wraps as a whole, so that a long title is truncated and the time never is. */
function SummaryRow({ icon, color, children, detail }: SummaryRowProps): ReactElement {
  const { scale } = useTabletScale();
  return (
    <View accessible className="flex-row items-center" style={{ gap: scale(14) }}>
      <IconBox icon={icon} color={color} size={scale(50)} />
      <View className="flex-1 flex-row flex-wrap" style={{ columnGap: 7 }}>
        <TabletText variant="caption" numberOfLines={1} className="max-w-full">
          {children}
        </TabletText>
        <TabletText variant="caption" numberOfLines={1}>
          {detail}
        </TabletText>
      </View>
    </View>
  );
}

/** Guards against a double dose: what was taken today, and what comes next. */
export function ReminderSummaryCard(): ReactElement | null {
  const { scale } = useTabletScale();
  const now = useAtomValue(currentMinuteAtom);
  const timezone = useAtomValue(timezoneAtom);
  const lastDose = useAtomValue(lastMedicationDoneAtom);
  const nextReminder = useAtomValue(nextReminderAtom);
  const resumeDate = useAtomValue(reminderResumeDateAtom);
  if (!lastDose && !nextReminder && !resumeDate) return null;

  return (
    <TabletCard
      testID="reminder-summary"
      style={{ gap: scale(12), paddingVertical: scale(16), paddingHorizontal: scale(22) }}
    >
      {lastDose?.actedAt ? (
        <SummaryRow
          icon={Check}
          color="green"
          detail={`done at ${formatTime(lastDose.actedAt, timezone)}`}
        >
          <StrongText>{lastDose.title}</StrongText>
        </SummaryRow>
      ) : null}
      {resumeDate ? (
        <SummaryRow icon={Pause} color="orange" detail={`until ${formatLocalDate(resumeDate)}`}>
          <StrongText>Reminders are paused</StrongText>
        </SummaryRow>
      ) : (
        nextReminder && (
          <SummaryRow
            icon={REMINDER_KIND_STYLES[nextReminder.kind].icon}
            color={REMINDER_KIND_STYLES[nextReminder.kind].color}
            detail={formatUpcomingTime(nextReminder.promptAt, now, timezone)}
          >
            Next: <StrongText>{nextReminder.title}</StrongText>
          </SummaryRow>
        )
      )}
    </TabletCard>
  );
}
