import { DeleteButton } from '@/components/DeleteButton';
import { TimezoneNotice } from '@/components/TimezoneNotice';
import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useAtomValue } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';

import type { CheckInQuestion, ReminderRead, TabletRead } from '@/apis/generated';
import { ChipGroup, type ChipOption } from '@/components/ChipGroup';
import { DetailPage } from '@/components/DetailPage';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { REMINDER_KIND_STYLES } from '@/components/reminderKindStyles';
import { SettingsCard } from '@/components/SettingsCard';
import { useUpgradePrompt } from '@/components/UpgradePrompt';
import { REMINDER_KINDS } from '@/domain/reminders/occurrences';
import {
  buildFormValues,
  MAX_SPEAK_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  reminderFormSchema,
} from '@/domain/reminders/reminderForm';
import { getLocalDate } from '@/domain/time';
import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useServices } from '@/hooks/useServices';
import { currentMinuteAtom } from '@/stores/clock';
import { useShowToast } from '@/stores/toasts';

import { PauseNotice } from './ReminderNotices';
import { TimingFields } from './TimingFields';
import { UpcomingDates } from './UpcomingDates';

const KIND_OPTIONS = REMINDER_KINDS.map((value) => {
  const { label, icon } = REMINDER_KIND_STYLES[value];
  return { value, label, icon };
});
const QUESTION_OPTIONS: ChipOption<CheckInQuestion>[] = [
  { value: 'medication', label: 'Medication' },
  { value: 'meals', label: 'Meals' },
  { value: 'mood', label: 'Mood' },
  { value: 'pain', label: 'Pain' },
  { value: 'activity', label: 'Activity' },
];
const TITLE_EXAMPLES: Record<ReminderRead['kind'], string> = {
  medication: 'For example, Morning pills',
  appointment: 'For example, Eye doctor',
  routine: 'For example, Glass of water',
  checkin: 'For example, Daily check-in',
};

interface ReminderEditorProps {
  tablet: TabletRead;
  reminder?: ReminderRead;
}

export function ReminderEditor({ tablet, reminder }: ReminderEditorProps): ReactNode {
  const navigation = useNavigation();
  const showToast = useShowToast();

  const showUpgradePrompt = useUpgradePrompt(tablet.id);
  const { addReminder, editReminder, removeReminder } = useReminderActions(tablet.id);
  const today = getLocalDate(useAtomValue(currentMinuteAtom), tablet.timezone);
  const [newReminderId] = useState(useServices().createId);
  const [defaultValues] = useState(() => buildFormValues(reminder, today));

  const form = useAppForm({
    schema: reminderFormSchema,
    defaultValues,
    onSubmit: async (draft) => {
      await (reminder ? editReminder(reminder.id, draft) : addReminder(newReminderId, draft));
      showToast({ tone: 'success', message: 'Reminder saved.' });
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  const values = useStore(form.store, (state) => state.values);

  async function deleteAndClose(reminderId: string): Promise<void> {
    await removeReminder(reminderId);
    form.reset();
    navigation.goBack();
  }

  function selectKind(kind: ReminderRead['kind']): void {
    const isLocked = kind === 'checkin' && !tablet.features.includes('check_ins');
    if (isLocked && reminder?.kind !== kind) showUpgradePrompt('daily check-ins');
    else form.setFieldValue('kind', kind);
  }

  return (
    <DetailPage
      title={reminder ? 'Edit reminder' : 'New reminder'}
      tabletId={tablet.id}
      footer={<SubmitButton form={form} label="Save reminder" />}
    >
      <PauseNotice tabletId={tablet.id} />
      <form.AppField name="title">
        {(field) => (
          <field.Text
            label="Title"
            placeholder={TITLE_EXAMPLES[values.kind]}
            characterLimit={MAX_TITLE_LENGTH}
          />
        )}
      </form.AppField>
      <ChipGroup label="Kind" options={KIND_OPTIONS} value={values.kind} onChange={selectKind} />
      {values.kind === 'checkin' && (
        <form.AppField name="questions">
          {(field) => <field.MultiChips label="Ask about" options={QUESTION_OPTIONS} />}
        </form.AppField>
      )}
      <TimezoneNotice tablet={tablet} />
      <TimingFields form={form} values={values} today={today} />
      <UpcomingDates tablet={tablet} reminderId={reminder?.id} values={values} />
      <form.AppField name="speak_text">
        {(field) => (
          <field.Text
            label="Spoken text"
            hint="Optional. The tablet shows this and reads it aloud."
            multiline
            characterLimit={MAX_SPEAK_TEXT_LENGTH}
          />
        )}
      </form.AppField>
      <SettingsCard>
        <form.AppField name="enabled">
          {(field) => <field.Switch label="Reminder is on" icon={Bell} iconColor="green" />}
        </form.AppField>
      </SettingsCard>
      {reminder && (
        <DeleteButton
          noun="reminder"
          message={`“${reminder.title}” will stop. Its history stays.`}
          onDelete={() => deleteAndClose(reminder.id)}
        />
      )}
    </DetailPage>
  );
}
