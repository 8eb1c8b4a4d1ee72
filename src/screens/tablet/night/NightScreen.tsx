import { useAtomValue } from 'jotai';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TabletButton } from '@/components/tablet/TabletButton';
import { TabletPage } from '@/components/tablet/TabletPage';
import { TabletText } from '@/components/tablet/TabletText';
import { formatTime } from '@/domain/time';
import { useStartHelp } from '@/hooks/useStartHelp';
import { currentMinuteAtom } from '@/stores/clock';
import { timezoneAtom } from '@/stores/tablet';

export function NightScreen(): ReactElement {
  const startHelp = useStartHelp();
  const time = formatTime(useAtomValue(currentMinuteAtom), useAtomValue(timezoneAtom));

  const helpButton = (
    <TabletButton label="Help" icon={Hand} color="ink" outlineColor="dimText" onPress={startHelp} />
  );
  return (
    <TabletPage testID="night-page" color="ink" headerEnd={helpButton}>
      <View className="flex-1 items-center justify-center pb-24">
        <TabletText role="heading" variant="clock" size={130} isBold={false} color="dimText">
          {time}
        </TabletText>
        <TabletText color="dimText">Time to rest</TabletText>
      </View>
    </TabletPage>
  );
}
