import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, Icon, Text, Touchable } from '../../../shared/ui';
import { formatWeather, isWeatherKey, WEATHER_KEYS } from '../domain/weather';
import { getWeatherIcon } from './weatherIcons';

const COLUMN_COUNT = 4;

interface WeatherFieldProps {
  value: string;
  onChange: (weather: string) => void;
}

/** Pressing the selected choice clears it. */
export function WeatherField({ value, onChange }: WeatherFieldProps): ReactElement {
  const { t } = useTranslation();
  const rows: string[][] = [WEATHER_KEYS.slice(0, COLUMN_COUNT), WEATHER_KEYS.slice(COLUMN_COUNT)];
  if (value !== '' && !isWeatherKey(value)) rows.push([value]);

  const renderChoice = (weather: string): ReactElement => {
    const isSelected = weather === value;
    return (
      <Touchable
        key={weather}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? '' : weather)}
        className={`min-h-16 flex-1 items-center justify-center gap-1 rounded-input border py-2 ${isSelected ? 'border-blue bg-blue-fill' : 'border-border bg-card'}`}
      >
        <Icon
          icon={getWeatherIcon(weather)}
          size={22}
          color={isSelected ? 'blue' : 'muted-foreground'}
        />
        <Text variant="caption" color={isSelected ? 'blue' : 'foreground'} className="text-center">
          {formatWeather(weather)}
        </Text>
      </Touchable>
    );
  };

  return (
    <Field label={t('log.fields.weather')}>
      <View role="radiogroup" aria-label={t('log.fields.weather')} className="gap-2">
        {rows.map((row, index) => (
          <View key={index} className="flex-row gap-2">
            {row.map(renderChoice)}
          </View>
        ))}
      </View>
    </Field>
  );
}
