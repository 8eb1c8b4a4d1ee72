import type { WeatherCondition, WeatherRead } from '@/apis/generated';

import { HOUR_MS } from './time';

export type { WeatherCondition };
export type Weather = WeatherRead;

const WEATHER_MAX_AGE_MS = 2 * HOUR_MS;

const CONDITION_LABELS: Record<WeatherCondition, string> = {
  clear: 'Clear',
  partly_cloudy: 'Partly cloudy',
  cloudy: 'Cloudy',
  fog: 'Fog',
  drizzle: 'Drizzle',
  rain: 'Rain',
  freezing_rain: 'Freezing rain',
  snow: 'Snow',
  thunderstorm: 'Thunderstorms',
};

export function getConditionLabel(condition: WeatherCondition): string {
  return CONDITION_LABELS[condition];
}

export function isWeatherFresh(weather: Weather, now: number): boolean {
  return now - Date.parse(weather.observed_at) <= WEATHER_MAX_AGE_MS;
}
