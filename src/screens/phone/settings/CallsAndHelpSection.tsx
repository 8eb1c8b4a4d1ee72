import { useNavigation } from '@react-navigation/native';
import Hand from 'lucide-react-native/icons/hand';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { useConfirmDiscard } from '@/components/form/useDiscardGuard';
import { SettingsCard, SettingsRow } from '@/components/SettingsCard';
import { Sheet } from '@/components/Sheet';
import { emergencyNumberSchema } from '@/domain/settings/schemas';
import { useSettingsActions } from '@/hooks/settings/useTabletSettings';

import type { SettingsSectionProps, SettingsSheetProps } from './types';

function EmergencyNumberSheet({ tablet, settings, onClose }: SettingsSheetProps): ReactElement {
  const { saveSettings } = useSettingsActions(tablet.id);
  const form = useAppForm({
    schema: emergencyNumberSchema,
    defaultValues: { emergency_number: settings.emergency_number },
    onSubmit: (values) => saveSettings(values).then(onClose),
  });
  const confirmDiscard = useConfirmDiscard(form);

  return (
    <Sheet
      title="Emergency number"
      icon={Hand}
      iconColor="orange"
      onClose={() => confirmDiscard(onClose)}
      footer={<SubmitButton form={form} label="Save" />}
    >
      <AppText color="muted">
        {`If Help can't reach the family, the tablet tells ${tablet.recipient_name} to call this number from a phone. Kinlight never calls emergency services.`}
      </AppText>
      <form.AppField name="emergency_number">
        {(field) => <field.Text label="Number" keyboardType="phone-pad" />}
      </form.AppField>
    </Sheet>
  );
}

export function CallsAndHelpSection(props: SettingsSectionProps): ReactElement {
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <SettingsCard title="Calls and Help">
        <SettingsRow
          label="Call log"
          icon={PhoneCall}
          iconColor="green"
          onPress={() => navigation.navigate('CallLog', { tabletId: props.tablet.id })}
        />
        <SettingsRow
          label="Emergency number"
          value={props.settings.emergency_number}
          icon={Hand}
          iconColor="orange"
          onPress={() => setIsEditing(true)}
        />
      </SettingsCard>
      {isEditing && <EmergencyNumberSheet {...props} onClose={() => setIsEditing(false)} />}
    </>
  );
}
