import { StackActions, useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import type { TabletRead } from '@/apis/generated';
import { ActionButton } from '@/components/ActionButton';
import { useConfirmedAction } from '@/components/useConfirmedAction';
import { useContactActions } from '@/hooks/contacts/useContactActions';

export function LeaveTabletButton({ tablet }: { tablet: TabletRead }): ReactElement {
  const navigation = useNavigation();
  const { leave } = useContactActions(tablet.id);
  const leaveTablet = useConfirmedAction(
    {
      title: `Leave ${tablet.recipient_name}'s tablet?`,
      message: "You'll lose access at once. To come back, you'll need a new invitation.",
      confirmLabel: 'Leave',
      isDestructive: true,
    },
    async () => {
      await leave();
      navigation.dispatch(StackActions.popToTop());
    },
  );

  return (
    <ActionButton
      label="Leave this tablet"
      icon={LogOut}
      variant="dangerOutline"
      className="mt-2"
      isLoading={leaveTablet.isPending}
      onPress={leaveTablet.run}
    />
  );
}
