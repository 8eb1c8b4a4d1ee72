import { useAtomValue } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Globe from 'lucide-react-native/icons/globe';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TabletRead } from '@/apis/generated';
import { ActionButton } from '@/components/ActionButton';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { formatLocalDate, formatTime, getTimezoneLabel } from '@/domain/time';
import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useReminderStatus } from '@/hooks/reminders/useReminderQueries';
import { useAction } from '@/hooks/useAction';
import { currentMinuteAtom } from '@/stores/clock';
import { isOfflineAtom } from '@/stores/connection';

interface ReminderNoticesProps {
  tablet: TabletRead;
  /** Whether the data on screen failed to refresh. */
  isStale: boolean;
}

export function ReminderNotices({ tablet, isStale }: ReminderNoticesProps): ReactNode {
  const isPhoneOffline = useAtomValue(isOfflineAtom);
  return (
    <>
      <PauseNotice tabletId={tablet.id} />
      {isStale || isPhoneOffline ? (
        <Notice
          tone="unknown"
          icon={WifiOff}
          message="Your phone can't reach Kinlight, so this may be out of date."
        />
      ) : (
        <SyncStatus tablet={tablet} />
      )}
      <TimezoneNotice tablet={tablet} />
    </>
  );
}

function SyncStatus({ tablet }: { tablet: TabletRead }): ReactNode {
  const status = useReminderStatus(tablet.id).data;
  const tabletName = `${tablet.recipient_name}'s tablet`;
  if (!status) return null;
  if (tablet.paired_at === null) {
    return <Notice tone="missed" message="No tablet is linked, so nothing is reminding anyone." />;
  }
  if (!status.is_tablet_synced) {
    const message = `${tabletName} doesn't have the latest changes yet. It may still prompt as before.`;
    return <Notice tone="unknown" icon={RefreshCw} message={message} />;
  }
  return (
    <View className="flex-row items-center gap-2">
      <AppIcon icon={CircleCheck} size={20} color="doneText" />
      <AppText variant="caption" color="muted" className="flex-1">
        {tabletName} has the latest changes
      </AppText>
    </View>
  );
}

export function PauseNotice({ tabletId }: { tabletId: string }): ReactNode {
  const resumeDate = useReminderStatus(tabletId).data?.resume_date;
  const { setResumeDate } = useReminderActions(tabletId);
  const resume = useAction(() => setResumeDate(null));
  if (!resumeDate) return null;
  return (
    <Notice
      tone="unknown"
      icon={Pause}
      message={`Reminders are paused. They start again on ${formatLocalDate(resumeDate, 'dddd, MMMM D')}.`}
    >
      <ActionButton
        label="Resume now"
        variant="secondary"
        isCompact
        isLoading={resume.isPending}
        onPress={() => resume.run()}
      />
    </Notice>
  );
}

/** Renders only when the phone's own clock differs from the tablet's. */
export function TimezoneNotice({ tablet }: { tablet: TabletRead }): ReactNode {
  const now = useAtomValue(currentMinuteAtom);
  const label = getTimezoneLabel(now, tablet.timezone);
  if (!label) return null;
  const message = `Times are in ${label}. It's ${formatTime(now, tablet.timezone)} for ${tablet.recipient_name}.`;
  return <Notice icon={Globe} message={message} />;
}
