import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { InvitationRead } from '@/apis/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { useConfirmedAction } from '@/components/useConfirmedAction';
import { ROLE_LABELS } from '@/domain/contacts/roles';
import { getDeviceTimezone, toZonedTime } from '@/domain/time';
import { useContactActions } from '@/hooks/contacts/useContactActions';

export function PendingInvitationCard({
  invitation,
  isReadOnly,
}: {
  invitation: InvitationRead;
  isReadOnly: boolean;
}): ReactElement {
  const { withdraw } = useContactActions(invitation.tablet_id);
  const withdrawInvitation = useConfirmedAction(
    {
      title: 'Withdraw this invitation?',
      message: `${invitation.email} will no longer be able to accept it.`,
      confirmLabel: 'Withdraw',
      isDestructive: true,
    },
    () => withdraw(invitation.id),
  );
  const expiryDate = toZonedTime(invitation.expires_at, getDeviceTimezone()).format('MMM D');

  return (
    <Card className="flex-row items-center gap-3 border-dashed">
      <View className="flex-1">
        <AppText variant="bodyStrong">{invitation.email}</AppText>
        <AppText variant="caption" color="muted">
          {ROLE_LABELS[invitation.role]} · expires {expiryDate}
        </AppText>
      </View>
      {!isReadOnly && (
        <IconButton
          icon={X}
          label={`Withdraw the invitation to ${invitation.email}`}
          isDisabled={withdrawInvitation.isPending}
          onPress={withdrawInvitation.run}
        />
      )}
    </Card>
  );
}
