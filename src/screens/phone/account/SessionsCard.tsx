import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { SettingsCard, SettingsRow } from '@/components/SettingsCard';
import { useConfirmedAction } from '@/components/useConfirmedAction';
import { useAccountActions } from '@/hooks/account/useAccount';
import { useShowToast } from '@/stores/toasts';

export function SessionsCard(): ReactElement {
  const { signOut, signOutOtherPhones } = useAccountActions();
  const showToast = useShowToast();
  const otherPhonesSignOut = useConfirmedAction(
    {
      title: 'Sign out other phones?',
      message: 'This phone stays signed in, and your tablets keep working.',
      confirmLabel: 'Sign them out',
      icon: Smartphone,
    },
    async () => {
      await signOutOtherPhones();
      showToast({ tone: 'success', message: 'Your other phones are signed out.' });
    },
  );
  const thisPhoneSignOut = useConfirmedAction(
    {
      title: 'Sign out of this phone?',
      message: "Your tablets keep working. Anything that hasn't been sent yet will be discarded.",
      confirmLabel: 'Yes, sign out',
      icon: LogOut,
    },
    signOut,
  );

  return (
    <SettingsCard title="Sign-in">
      <SettingsRow
        label="Sign out other phones"
        description="If one is lost or shared"
        icon={Smartphone}
        iconColor="blue"
        isLoading={otherPhonesSignOut.isPending}
        onPress={otherPhonesSignOut.run}
      />
      <SettingsRow
        label="Sign out"
        icon={LogOut}
        iconColor="green"
        isLoading={thisPhoneSignOut.isPending}
        onPress={thisPhoneSignOut.run}
      />
    </SettingsCard>
  );
}
