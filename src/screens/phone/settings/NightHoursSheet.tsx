import { useAtomValue } from 'jotai';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { useConfirmDiscard } from '@/components/form/useDiscardGuard';
import { Sheet } from '@/components/Sheet';
import { nightHoursSchema } from '@/domain/settings/schemas';
import { getTimezoneLabel } from '@/domain/time';
import { useSettingsActions } from '@/hooks/settings/useTabletSettings';
import { currentMinuteAtom } from '@/stores/clock';

import type { SettingsSheetProps } from './types';

export function NightHoursSheet({ tablet, settings, onClose }: SettingsSheetProps): ReactElement {
  const { saveSettings } = useSettingsActions(tablet.id);
  const timezoneLabel = getTimezoneLabel(useAtomValue(currentMinuteAtom), tablet.timezone);
  const form = useAppForm({
    schema: nightHoursSchema,
    defaultValues: { night_start: settings.night_start, night_end: settings.night_end },
    onSubmit: (values) => saveSettings(values).then(onClose),
  });
  const confirmDiscard = useConfirmDiscard(form);

  return (
    <Sheet
      title="Night mode"
      icon={Moon}
      onClose={() => confirmDiscard(onClose)}
      footer={<SubmitButton form={form} label="Save" />}
    >
      <AppText color="muted">
        The screen goes dark and shows a dim clock. Calls, reminders and Help still work, and
        messages wait for morning. Set both times the same to turn it off.
      </AppText>
      <form.AppField name="night_start">
        {(field) => <field.Time label="Starts" hint={timezoneLabel ?? undefined} />}
      </form.AppField>
      <form.AppField name="night_end">
        {(field) => <field.Time label="Ends" hint={timezoneLabel ?? undefined} />}
      </form.AppField>
    </Sheet>
  );
}
