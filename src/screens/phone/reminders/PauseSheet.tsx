import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { z } from 'zod';

import type { TabletRead } from '@/apis/generated';
import { AppText } from '@/components/AppText';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { Sheet } from '@/components/Sheet';
import { addDays } from '@/domain/time';
import { useReminderActions } from '@/hooks/reminders/useReminderActions';

const pauseSchema = z.object({ resume_date: z.iso.date('Choose a date.') });

interface PauseSheetProps {
  tablet: TabletRead;
  today: string;
  resumeDate: string | null;
  onClose: () => void;
}

export function PauseSheet({ tablet, today, resumeDate, onClose }: PauseSheetProps): ReactNode {
  const { setResumeDate } = useReminderActions(tablet.id);
  const tomorrow = addDays(today, 1);
  const form = useAppForm({
    schema: pauseSchema,
    defaultValues: { resume_date: resumeDate ?? tomorrow },
    onSubmit: async ({ resume_date }) => {
      await setResumeDate(resume_date);
      onClose();
    },
  });

  return (
    <Sheet
      title="Pause reminders"
      icon={Pause}
      iconColor="orange"
      onClose={onClose}
      footer={<SubmitButton form={form} label="Pause" />}
    >
      <AppText>
        {tablet.recipient_name} won’t get any reminders or check-ins, medication included, and you
        won’t be alerted about them. Help still works.
      </AppText>
      <form.AppField name="resume_date">
        {(field) => <field.Date label="Start again on" minDate={tomorrow} />}
      </form.AppField>
    </Sheet>
  );
}
