import { useNavigation } from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';

import { SettingsRow } from '@/components/SettingsCard';

export function DeleteAccountRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <SettingsRow
      label="Delete my account and data"
      icon={UserX}
      isDestructive
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
