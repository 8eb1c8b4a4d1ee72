import { useAtomValue } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { getConditionLabel, type WeatherCondition } from '@/domain/weather';
import { weatherAtom } from '@/stores/weather';

const DAY_ICONS: Record<WeatherCondition, LucideIcon> = {
  clear: Sun,
  partly_cloudy: CloudSun,
  cloudy: Cloud,
  fog: CloudFog,
  drizzle: CloudDrizzle,
  rain: CloudRain,
  freezing_rain: CloudHail,
  snow: Snowflake,
  thunderstorm: CloudLightning,
};
const NIGHT_ICONS = { ...DAY_ICONS, clear: Moon, partly_cloudy: CloudMoon };

export function CurrentWeather({ fontSize }: { fontSize: number }): ReactElement | null {
  const { scale, scaleFont } = useTabletScale();
  const weather = useAtomValue(weatherAtom);
  if (!weather) return null;

  const icons = weather.is_day ? DAY_ICONS : NIGHT_ICONS;
  return (
    <View className="flex-row items-center" style={{ gap: scale(10) }}>
      <AppIcon icon={icons[weather.condition]} size={scaleFont(fontSize) * 1.2} />
      <TabletText size={fontSize}>
        {weather.temperature}° {getConditionLabel(weather.condition)}
      </TabletText>
    </View>
  );
}
