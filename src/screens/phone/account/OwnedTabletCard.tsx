import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { OwnedTabletRead } from '@/apis/generated';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { getContactName } from '@/domain/contacts/roles';

import { TransferSheet } from '../tablets/management/TransferSheet';

export function OwnedTabletCard({ tablet }: { tablet: OwnedTabletRead }): ReactElement {
  const [isTransferring, setIsTransferring] = useState(false);
  const otherNames = tablet.other_members.map(getContactName);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={tablet.recipient_name} size={48} />
        <AppText variant="cardTitle" className="flex-1">
          {`${tablet.recipient_name}'s tablet`}
        </AppText>
      </View>
      <AppText color="muted">
        Its reminders stop. Its history, check-ins, messages and photos are deleted.
        {otherNames.length > 0 && ` This also affects ${otherNames.join(', ')}.`}
      </AppText>
      <ActionButton
        label="Transfer it instead"
        accessibilityLabel={`Transfer ${tablet.recipient_name}'s tablet instead`}
        icon={ArrowRightLeft}
        isCompact
        onPress={() => setIsTransferring(true)}
      />
      {isTransferring && <TransferSheet tablet={tablet} onClose={() => setIsTransferring(false)} />}
    </Card>
  );
}
