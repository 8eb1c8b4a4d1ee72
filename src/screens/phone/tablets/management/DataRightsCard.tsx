import { StackActions, useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import type { TabletRead } from '@/apis/generated';
import { SettingsCard, SettingsRow } from '@/components/SettingsCard';
import { useConfirmedAction } from '@/components/useConfirmedAction';
import { useTabletActions } from '@/hooks/tablets/useTabletActions';

import { DeleteAccountRow } from '../../account/DeleteAccountRow';
import { TransferSheet } from './TransferSheet';

export function DataRightsCard({ tablet }: { tablet: TabletRead }): ReactElement {
  const navigation = useNavigation();
  const { eraseTablet } = useTabletActions();
  const [isTransferring, setIsTransferring] = useState(false);
  const isOwner = tablet.role === 'owner';
  const deletion = useConfirmedAction(
    {
      title: `Delete ${tablet.recipient_name}'s tablet?`,
      message:
        "Its reminders, history, check-ins, messages, photos and music are deleted for everyone, and the tablet stops reminding. This can't be undone.",
      confirmLabel: 'Delete forever',
      isDestructive: true,
    },
    async () => {
      await eraseTablet(tablet.id);
      navigation.dispatch(StackActions.popToTop());
    },
  );

  return (
    <>
      <SettingsCard title="Ownership and data">
        {isOwner && (
          <SettingsRow
            label="Transfer ownership"
            icon={ArrowRightLeft}
            onPress={() => setIsTransferring(true)}
          />
        )}
        {isOwner && (
          <SettingsRow
            label="Delete this tablet"
            icon={Trash2}
            isDestructive
            isLoading={deletion.isPending}
            onPress={deletion.run}
          />
        )}
        <DeleteAccountRow />
      </SettingsCard>
      {isTransferring && <TransferSheet tablet={tablet} onClose={() => setIsTransferring(false)} />}
    </>
  );
}
