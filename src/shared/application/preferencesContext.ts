import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | 'en' | 'zh';
}

export interface PreferencesState {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

export const PreferencesContext = createContext<PreferencesState | null>(null);

export function usePreferences(): PreferencesState {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}
