import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import type { TabletRead } from '@/apis/generated';
import { SettingsCard, SettingsRow } from '@/components/SettingsCard';
import { useConfirmedAction } from '@/components/useConfirmedAction';
import { isUnapprovedCaregiver } from '@/domain/tablets/status';
import { formatTimezoneName } from '@/domain/tablets/timezones';
import { useTabletActions } from '@/hooks/tablets/useTabletActions';
import { useShowToast } from '@/stores/toasts';

import { useOpenReplacement } from './useOpenReplacement';

export function DeviceSettingsCard({ tablet }: { tablet: TabletRead }): ReactElement {
  const navigation = useNavigation();
  const { unlinkTablet } = useTabletActions();
  const showToast = useShowToast();
  const openReplacement = useOpenReplacement(tablet);
  const isLinked = tablet.paired_at !== null;
  const relinkPhrase = isUnapprovedCaregiver(tablet) ? 'the owner links' : 'you link';
  const unlink = useConfirmedAction(
    {
      title: 'Unlink this tablet?',
      message: `It loses access now and erases its copy when it's next online. ${tablet.recipient_name} gets no reminders and can't ask for help until ${relinkPhrase} a tablet again. Everything is kept for the next one.`,
      confirmLabel: 'Unlink',
      isDestructive: true,
    },
    async () => {
      await unlinkTablet(tablet.id);
      showToast({ tone: 'success', message: 'The tablet is unlinked.' });
    },
  );

  return (
    <SettingsCard title="This tablet">
      <SettingsRow
        label="Name, time zone and city"
        description={`${tablet.recipient_name} · ${formatTimezoneName(tablet.timezone)}`}
        icon={Pencil}
        iconColor="blue"
        onPress={() => navigation.navigate('TabletDetails', { tabletId: tablet.id })}
      />
      <SettingsRow
        label={isLinked ? 'Replace the tablet' : 'Link a tablet'}
        description="Moves everything to a new tablet"
        icon={QrCode}
        iconColor="green"
        onPress={openReplacement}
      />
      {isLinked && (
        <SettingsRow
          label="Unlink the tablet"
          description="If it's lost or stolen"
          icon={Unlink}
          iconColor="orange"
          isLoading={unlink.isPending}
          onPress={unlink.run}
        />
      )}
    </SettingsCard>
  );
}
