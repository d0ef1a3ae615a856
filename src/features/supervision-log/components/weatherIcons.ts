import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';

import type { IconSource } from '../../../shared/ui';
import { isWeatherKey, type WeatherKey } from '../domain/weather';

const WEATHER_ICONS: Record<WeatherKey, IconSource> = {
  sunny: Sun,
  cloudy: CloudSun,
  overcast: Cloud,
  rain: CloudRain,
  storm: CloudLightning,
  snow: Snowflake,
  fog: CloudFog,
  windy: Wind,
};

export function getWeatherIcon(weather: string): IconSource {
  return isWeatherKey(weather) ? WEATHER_ICONS[weather] : Thermometer;
}
