import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import type { OccurrenceRead, TabletRead } from '@/apis/generated';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { REMINDER_KIND_STYLES } from '@/components/reminderKindStyles';
import { Sheet } from '@/components/Sheet';
import { useConfirmation } from '@/components/useConfirmation';
import type { OccurrenceStatus } from '@/domain/reminders/occurrenceStatus';
import { formatRelativeDate, formatTime, getLocalDate, getTimezoneLabel } from '@/domain/time';
import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useAction } from '@/hooks/useAction';
import { currentMinuteAtom } from '@/stores/clock';

interface OccurrenceSheetProps {
  tablet: TabletRead;
  occurrence: OccurrenceRead;
  status: OccurrenceStatus;
  isEditable: boolean;
  onClose: () => void;
}

export function OccurrenceSheet({
  tablet,
  occurrence,
  status,
  isEditable,
  onClose,
}: OccurrenceSheetProps): ReactNode {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { markDone } = useReminderActions(tablet.id);
  const { title, kind, state, due_at, local_date, speak_text, snooze_count } = occurrence;
  const { icon, color } = REMINDER_KIND_STYLES[kind];
  const today = getLocalDate(useAtomValue(currentMinuteAtom), tablet.timezone);
  const dueTime = [
    `${formatRelativeDate(local_date, today)} at ${formatTime(due_at, tablet.timezone)}`,
    getTimezoneLabel(due_at, tablet.timezone),
  ]
    .filter(Boolean)
    .join(', ');

  const completion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Mark as done?',
      message: `${title}. ${dueTime}. The history will show your name, and this can't be undone.`,
      confirmLabel: "Yes, it's done",
      icon: Check,
      iconColor: 'green',
    });
    if (!isConfirmed) return;
    await markDone(occurrence);
    onClose();
  });

  function openForm(): void {
    onClose();
    navigation.navigate('ReminderForm', {
      tabletId: tablet.id,
      reminderId: occurrence.reminder_id,
    });
  }

  return (
    <Sheet title={title} icon={icon} iconColor={color} onClose={onClose}>
      <AppText variant="bodyStrong">{dueTime}</AppText>
      {speak_text ? <AppText color="muted">“{speak_text}”</AppText> : null}
      <Notice tone={status.tone} message={status.explanation} />
      {snooze_count > 0 && (
        <AppText variant="caption" color="muted">
          Snoozed {snooze_count === 1 ? 'once' : `${snooze_count} times`}
        </AppText>
      )}
      {state !== 'done' && local_date <= today && (
        <ActionButton
          label="Mark as done"
          icon={Check}
          isLoading={completion.isPending}
          onPress={() => completion.run()}
        />
      )}
      {isEditable && (
        <ActionButton label="Edit reminder" variant="secondary" icon={Pencil} onPress={openForm} />
      )}
    </Sheet>
  );
}
