import { DeleteButton } from '@/components/DeleteButton';
import { useShowToast } from '@/stores/toasts';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { MeetingRead } from '@/apis/generated';
import { DetailPage } from '@/components/DetailPage';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { buildMeetingFormValues, createMeetingFormSchema } from '@/domain/meetings/meetingForm';
import type { InvitationDetails } from '@/domain/meetings/parseInvitation';
import { getTimezoneLabel } from '@/domain/time';
import { useMeetingActions } from '@/hooks/meetings/useMeetings';
import { useGetCurrentTime } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';

import { InvitationField } from './InvitationField';

const DURATION_OPTIONS = [
  { value: 30, label: '30 min' },
  { value: 60, label: '1 hour' },
  { value: 90, label: '90 min' },
  { value: 120, label: '2 hours' },
  { value: 180, label: '3 hours' },
];

type MeetingFormProps = StaticScreenProps<{
  tabletId: string;
  timezone: string;
  meeting?: MeetingRead;
}>;

export function MeetingFormScreen({ route }: MeetingFormProps): ReactNode {
  const { tabletId, timezone, meeting } = route.params;
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { createId } = useServices();
  const [id] = useState(() => meeting?.id ?? createId());
  const [openedAt] = useState(useGetCurrentTime());
  const { saveMeeting, deleteMeeting } = useMeetingActions(tabletId, id);

  const form = useAppForm({
    schema: createMeetingFormSchema(timezone),
    defaultValues: buildMeetingFormValues(meeting, timezone, openedAt),
    onSubmit: async (body) => {
      await saveMeeting(body);
      showToast({ tone: 'success', message: 'Meeting saved.' });
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  async function deleteAndClose(): Promise<void> {
    await deleteMeeting();
    form.reset();
    navigation.goBack();
  }

  function applyInvitation({ title, meetingId, passcode }: InvitationDetails): void {
    if (title && !form.getFieldValue('title')) form.setFieldValue('title', title);
    form.setFieldValue('meeting_id', meetingId);
    form.setFieldValue('passcode', passcode ?? '');
  }

  const timezoneLabel = getTimezoneLabel(openedAt, timezone);
  return (
    <DetailPage
      title={meeting ? 'Edit meeting' : 'New meeting'}
      tabletId={tabletId}
      footer={<SubmitButton form={form} label="Save meeting" />}
    >
      <InvitationField onParse={applyInvitation} />
      <form.AppField name="title">
        {(field) => <field.Text label="Name" placeholder="Sunday family catch-up" />}
      </form.AppField>
      <form.AppField name="start_date">{(field) => <field.Date label="Date" />}</form.AppField>
      <form.AppField name="starts_at">
        {(field) => <field.Time label={timezoneLabel ? `Time (${timezoneLabel})` : 'Time'} />}
      </form.AppField>
      <form.AppField name="duration_minutes">
        {(field) => <field.Chips label="Length" options={DURATION_OPTIONS} />}
      </form.AppField>
      <form.AppField name="meeting_id">
        {(field) => <field.Text label="Meeting ID" autoCapitalize="none" autoCorrect={false} />}
      </form.AppField>
      <form.AppField name="passcode">
        {(field) => (
          <field.Text label="Passcode (optional)" autoCapitalize="none" autoCorrect={false} />
        )}
      </form.AppField>
      {meeting && (
        <DeleteButton
          noun="meeting"
          message="The tablet won't join it."
          onDelete={deleteAndClose}
        />
      )}
    </DetailPage>
  );
}
