import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, Icon, Text, Touchable, useWindowLayout } from '../../../shared/ui';
import { formatWeather, isWeatherKey, WEATHER_KEYS } from '../domain/weather';
import { getWeatherIcon } from './weatherIcons';

interface WeatherFieldProps {
  value: string;
  onChange: (weather: string) => void;
}

/** Pressing the selected choice clears it. */
export function WeatherField({ value, onChange }: WeatherFieldProps): ReactElement {
  const { t } = useTranslation();
  // Two or four columns: the gaps leave no room for a third or a fifth.
  const widthClassName = useWindowLayout().hasLargeText ? 'w-1/3' : 'w-1/5';
  const choices = value === '' || isWeatherKey(value) ? WEATHER_KEYS : [...WEATHER_KEYS, value];

  const renderChoice = (weather: string): ReactElement => {
    const isSelected = weather === value;
    return (
      <Touchable
        key={weather}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? '' : weather)}
        className={`min-h-16 grow items-center justify-center gap-1 rounded-input border py-2 ${widthClassName} ${isSelected ? 'border-blue bg-blue-fill' : 'border-border bg-card'}`}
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
      <View
        role="radiogroup"
        aria-label={t('log.fields.weather')}
        className="flex-row flex-wrap gap-2"
      >
        {choices.map(renderChoice)}
      </View>
    </Field>
  );
}
