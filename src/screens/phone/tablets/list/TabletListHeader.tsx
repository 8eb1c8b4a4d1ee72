import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { PageTitle } from '@/components/ListPage';
import { getDayPeriod, getDeviceTimezone } from '@/domain/time';
import { useAccount } from '@/hooks/account/useAccount';
import { currentMinuteAtom } from '@/stores/clock';

export function TabletListHeader(): ReactElement {
  const navigation = useNavigation();
  const displayName = useAccount().data?.display_name;
  const dayPeriod = getDayPeriod(useAtomValue(currentMinuteAtom), getDeviceTimezone());

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        {displayName ? <Avatar name={displayName} color="purple" size={48} /> : null}
        <View className="flex-1">
          <AppText variant="caption" color="muted">
            Good {dayPeriod === 'night' ? 'evening' : dayPeriod}
          </AppText>
          <AppText variant="cardTitle" numberOfLines={1}>
            {displayName}
          </AppText>
        </View>
        <IconButton
          icon={Plus}
          label="Add a tablet"
          color="green"
          onPress={() => navigation.navigate('TabletSetup')}
        />
      </View>
      <PageTitle title="Your tablets" />
    </View>
  );
}
