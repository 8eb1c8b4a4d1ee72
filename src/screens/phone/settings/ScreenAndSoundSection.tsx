import { AppText } from '@/components/AppText';
import Moon from 'lucide-react-native/icons/moon';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { SettingsRead, WeatherReportRead } from '@/apis/generated';
import { Chip } from '@/components/ChipGroup';
import { Notice } from '@/components/Notice';
import { SettingsCard, SettingsRow } from '@/components/SettingsCard';
import { SliderRow } from '@/components/SliderRow';
import { formatLocalTime } from '@/domain/time';
import { useSettingsActions } from '@/hooks/settings/useTabletSettings';
import { useWeatherReport } from '@/hooks/weather/useWeatherReport';

import { NightHoursSheet } from './NightHoursSheet';
import type { SettingsSectionProps } from './types';

const LOW_VOLUME_PERCENT = 20;

const TEMPERATURE_UNITS = [
  { unit: 'fahrenheit', label: '°F', name: 'Fahrenheit' },
  { unit: 'celsius', label: '°C', name: 'Celsius' },
] as const;

function describeNightHours({ night_start, night_end }: SettingsRead): string {
  if (night_start.slice(0, 5) === night_end.slice(0, 5)) return 'Off';
  return `${formatLocalTime(night_start)} to ${formatLocalTime(night_end)}`;
}

function describeWeather({ status, weather }: WeatherReportRead): string {
  if (weather) return `${weather.temperature}° in ${weather.city}`;
  if (status === 'unknown_city') return "Hidden: we can't find the city. Check it below.";
  if (status === 'not_configured') return "Hidden: this Kinlight service doesn't offer weather.";
  return 'Hidden until the forecast is back.';
}

export function ScreenAndSoundSection(props: SettingsSectionProps): ReactElement {
  const { tablet, settings } = props;
  const { applySettings } = useSettingsActions(tablet.id);
  const weatherReport = useWeatherReport(tablet.id);
  const [isEditingNight, setIsEditingNight] = useState(false);

  return (
    <>
      <SettingsCard title="Screen and sound">
        <SettingsRow
          label="Night mode"
          description={describeNightHours(settings)}
          icon={Moon}
          iconColor="purple"
          onPress={() => setIsEditingNight(true)}
        />
        <SettingsRow
          label="Weather"
          description={weatherReport && describeWeather(weatherReport)}
          icon={Thermometer}
          iconColor="blue"
          trailing={
            <View role="radiogroup" aria-label="Temperature unit" className="flex-row gap-1.5">
              {TEMPERATURE_UNITS.map(({ unit, label, name }) => (
                <Chip
                  key={unit}
                  label={label}
                  accessibilityLabel={name}
                  isSelected={settings.temperature_unit === unit}
                  onPress={() => applySettings({ temperature_unit: unit })}
                />
              ))}
            </View>
          }
        />
        <SliderRow
          label="Volume"
          description="The tablet returns to this level"
          icon={Volume2}
          iconColor="yellow"
          min={0}
          max={100}
          step={10}
          formatValue={(volume) => `${volume}%`}
          value={settings.volume}
          onChange={(volume) => applySettings({ volume })}
        />
      </SettingsCard>
      {weatherReport?.weather && (
        <AppText variant="caption" color="muted">
          Weather data by Open-Meteo.com (CC BY 4.0)
        </AppText>
      )}
      {settings.volume <= LOW_VOLUME_PERCENT && (
        <Notice
          tone="unknown"
          icon={VolumeX}
          message={`At this volume ${tablet.recipient_name} may not hear reminders or calls.`}
        />
      )}
      {isEditingNight && <NightHoursSheet {...props} onClose={() => setIsEditingNight(false)} />}
    </>
  );
}
