import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PageTitle } from '@/components/ListPage';
import { PhonePage } from '@/components/PhonePage';

import { AlertFeed } from './AlertFeed';

export function AlertListScreen(): ReactElement {
  const navigation = useNavigation();
  const header = (
    <View className="px-5 pb-2.5">
      <PageTitle
        title="Alerts"
        action={{
          icon: Settings,
          label: 'Alert settings',
          color: 'surface',
          onPress: () => navigation.navigate('AlertPreferences'),
        }}
      />
    </View>
  );

  return (
    <PhonePage header={header} isScrollable={false}>
      <AlertFeed />
    </PhonePage>
  );
}
