import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Tablet from 'lucide-react-native/icons/tablet';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText, MAX_TITLE_FONT_SCALE } from './AppText';
import { Touchable } from './Touchable';

const TAB_ICONS: Record<string, LucideIcon> = { Tablets: Tablet, Alerts: Bell, Account: User };

const MAX_BADGE_COUNT = 99;

interface TabProps {
  name: string;
  badge: string | number | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ name, badge, isSelected, onPress }: TabProps): ReactElement {
  const color = isSelected ? 'green' : 'surface';
  return (
    <Touchable
      role="tab"
      accessibilityLabel={badge ? `${name}, ${badge} new` : name}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-14 flex-1 items-center justify-center gap-0.5"
    >
      <View className="items-center self-stretch">
        <AppIcon icon={TAB_ICONS[name] ?? Tablet} size={24} color={color} />
        {badge ? (
          <View
            aria-hidden
            className="absolute -top-2 left-1/2 min-w-6 items-center rounded-full border-2 border-ink bg-orange px-1"
          >
            <AppText variant="label" allowFontScaling={false} numberOfLines={1}>
              {Number(badge) > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge}
            </AppText>
          </View>
        ) : null}
      </View>
      <AppText
        variant={isSelected ? 'label' : 'caption'}
        color={color}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

export function PhoneTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  return (
    <View className="bg-page">
      <View
        role="tablist"
        className="flex-row rounded-t-panel bg-ink px-3 pt-2"
        style={{ paddingBottom: Math.max(insets.bottom, 8) }}
      >
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name}
            badge={descriptors[route.key]?.options.tabBarBadge}
            isSelected={state.index === index}
            onPress={() => {
              const event = navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              if (state.index !== index && !event.defaultPrevented) navigation.navigate(route.name);
            }}
          />
        ))}
      </View>
    </View>
  );
}
