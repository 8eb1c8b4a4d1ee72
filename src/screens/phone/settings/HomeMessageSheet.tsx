import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { useConfirmDiscard } from '@/components/form/useDiscardGuard';
import { Sheet } from '@/components/Sheet';
import { HOME_MESSAGE_MAX_LENGTH, isHomeMessageShown } from '@/domain/home/homeMessage';
import { createHomeMessageSchema } from '@/domain/settings/schemas';
import { useSettingsActions } from '@/hooks/settings/useTabletSettings';

import type { SettingsSheetProps } from './types';

export function HomeMessageSheet({
  tablet,
  settings,
  today,
  onClose,
}: SettingsSheetProps & { today: string }): ReactElement {
  const { saveSettings, applySettings } = useSettingsActions(tablet.id);
  const form = useAppForm({
    schema: createHomeMessageSchema(today),
    defaultValues: {
      home_message: settings.home_message,
      // A past end date would hide the next message too.
      home_message_ends_on: isHomeMessageShown(settings, today)
        ? settings.home_message_ends_on
        : null,
    },
    onSubmit: (values) => saveSettings(values).then(onClose),
  });
  const confirmDiscard = useConfirmDiscard(form);

  function removeMessage(): void {
    applySettings({ home_message: '', home_message_ends_on: null });
    onClose();
  }

  return (
    <Sheet
      title="Home message"
      icon={StickyNote}
      iconColor="yellow"
      onClose={() => confirmDiscard(onClose)}
      footer={<SubmitButton form={form} label="Save" />}
    >
      <form.AppField name="home_message">
        {(field) => (
          <field.Text
            label="Message"
            placeholder="Lunch on Sunday. I'll pick you up at noon."
            multiline
            characterLimit={HOME_MESSAGE_MAX_LENGTH}
          />
        )}
      </form.AppField>
      <form.AppField name="home_message_ends_on">
        {(field) => (
          <field.OptionalDate
            label="Last day to show it"
            addLabel="Add an end date"
            defaultDate={today}
            minDate={today}
          />
        )}
      </form.AppField>
      {settings.home_message ? (
        <ActionButton label="Remove the message" variant="text" onPress={removeMessage} />
      ) : null}
    </Sheet>
  );
}
