import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TabletRead } from '@/apis/generated';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { describePresence } from '@/domain/tablets/status';
import { formatTime } from '@/domain/time';
import { currentMinuteAtom } from '@/stores/clock';

export function TabletHeroCard({ tablet }: { tablet: TabletRead }): ReactElement {
  const navigation = useNavigation();
  const now = useAtomValue(currentMinuteAtom);

  return (
    <Card isFeatured color={tablet.is_online ? 'green' : 'orange'} className="mb-1 gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={tablet.recipient_name} color="surface" />
        <View className="flex-1">
          <AppText variant="cardTitle">{describePresence(tablet, now)}</AppText>
          <AppText variant="caption">
            {formatTime(now, tablet.timezone)} for {tablet.recipient_name}
          </AppText>
        </View>
      </View>
      <ActionButton
        label="Call"
        icon={Video}
        variant="dark"
        onPress={() => navigation.navigate('Call', { tabletId: tablet.id })}
      />
    </Card>
  );
}
