import {
  type PropsWithChildren,
  type ReactElement,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import type { PreferenceStorage } from '../../shared/application/ports/PreferenceStorage';
import {
  type Preferences,
  PreferencesContext,
  type PreferencesState,
} from '../../shared/application/preferencesContext';
import { useServices } from '../../shared/application/servicesContext';
import { getLanguageForTag, setLanguage } from '../../shared/i18n/language';
import { ColorSchemeContext } from '../../shared/ui';

const STORAGE_KEY = 'preferences';
const DEFAULT_PREFERENCES: Preferences = { appearance: 'system', language: 'system' };

function readPreferences(storage: PreferenceStorage): Preferences {
  return {
    ...DEFAULT_PREFERENCES,
    ...(JSON.parse(storage.getItem(STORAGE_KEY) ?? '{}') as Partial<Preferences>),
  };
}

/** Stores the appearance and language choices, and applies them. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactElement {
  const { deviceEvents, operatingSystem, preferenceStorage } = useServices();
  const [preferences, setPreferences] = useState(() => readPreferences(preferenceStorage));
  const { appearance, language } = preferences;
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  useLayoutEffect(() => operatingSystem.setColorScheme(appearance), [appearance, operatingSystem]);

  useLayoutEffect(() => {
    const applyLanguage = (): void =>
      setLanguage(
        language === 'system' ? getLanguageForTag(operatingSystem.getLanguageTag()) : language,
      );
    applyLanguage();
    return deviceEvents.onForegroundChange(applyLanguage);
  }, [deviceEvents, language, operatingSystem]);

  const state = useMemo<PreferencesState>(
    () => ({
      preferences,
      updatePreferences: changes => {
        const nextPreferences = { ...preferences, ...changes };
        setPreferences(nextPreferences);
        preferenceStorage.setItem(STORAGE_KEY, JSON.stringify(nextPreferences));
      },
    }),
    [preferenceStorage, preferences],
  );

  return (
    <PreferencesContext value={state}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>
    </PreferencesContext>
  );
}
