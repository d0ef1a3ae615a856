import { t } from 'i18next';

import { formatNumber } from '../../../shared/domain/decimals';
import { joinParts } from '../../../shared/domain/joinParts';
import type { SupervisionLogEntry } from '../../../shared/domain/models';

export const WEATHER_KEYS = [
  'sunny',
  'cloudy',
  'overcast',
  'rain',
  'storm',
  'snow',
  'fog',
  'windy',
] as const;

export type WeatherKey = (typeof WEATHER_KEYS)[number];

export function isWeatherKey(weather: string): weather is WeatherKey {
  return WEATHER_KEYS.some(key => key === weather);
}

/** The API accepts any text as `weather`. Text that is not a key is shown unchanged. */
export function formatWeather(weather: string): string {
  return isWeatherKey(weather) ? t(`log.weather.${weather}`) : weather;
}

/** `Cloudy · −5 °C`, or empty text when neither was entered. */
export function formatConditions({ weather, temperatureC }: SupervisionLogEntry): string {
  return joinParts(
    formatWeather(weather),
    temperatureC !== null && `${formatNumber(temperatureC)} °C`,
  );
}
