import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TabletListItemRead } from '@/apis/generated';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { PressableCard } from '@/components/Card';
import { mergeClassNames } from '@/components/mergeClassNames';
import { StatusPill } from '@/components/StatusPill';
import { needsAttention } from '@/domain/tablets/attention';
import { describePresence } from '@/domain/tablets/status';
import { listStatusBadges } from '@/domain/tablets/statusBadges';
import { currentMinuteAtom } from '@/stores/clock';

export function TabletListCard({ tablet }: { tablet: TabletListItemRead }): ReactElement {
  const navigation = useNavigation();
  const now = useAtomValue(currentMinuteAtom);
  const presence = describePresence(tablet, now);
  const badges = listStatusBadges(tablet, now);

  return (
    <PressableCard
      accessibilityLabel={[
        tablet.recipient_name,
        presence,
        ...badges.map(({ label }) => label),
      ].join(', ')}
      isFeatured={needsAttention(tablet)}
      onPress={() => navigation.navigate('TabletHome', { tabletId: tablet.id })}
      className="gap-3"
    >
      <View className="flex-row items-center gap-3">
        <Avatar name={tablet.recipient_name} />
        <View className="flex-1">
          <AppText variant="cardTitle" numberOfLines={2}>
            {tablet.recipient_name}
          </AppText>
          <View className="flex-row items-center gap-1.5">
            <View
              className={mergeClassNames(
                'h-3 w-3 rounded-full border-2 border-ink',
                tablet.is_online ? 'bg-online' : 'bg-divider',
              )}
            />
            <AppText variant="caption" color="muted" className="flex-1">
              {presence}
            </AppText>
          </View>
        </View>
        <AppIcon icon={ChevronRight} />
      </View>
      {badges.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {badges.map((badge, index) => (
            <StatusPill key={index} {...badge} />
          ))}
        </View>
      )}
    </PressableCard>
  );
}
