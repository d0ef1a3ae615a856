import 'dayjs/locale/zh-cn';

import dayjs from 'dayjs';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { zh } from './zh';

export type Language = 'en' | 'zh';

const DAYJS_LOCALES: Record<Language, string> = { en: 'en', zh: 'zh-cn' };

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, zh: { translation: zh } },
  initAsync: false,
  // Translations are rendered as text, never as markup.
  interpolation: { escapeValue: false },
});

export function getLanguageForTag(languageTag: string): Language {
  return languageTag.toLowerCase().startsWith('zh') ? 'zh' : 'en';
}

export function getLanguage(): Language {
  return getLanguageForTag(i18next.language);
}

export function setLanguage(language: Language): void {
  if (language === getLanguage()) return;
  dayjs.locale(DAYJS_LOCALES[language]);
  void i18next.changeLanguage(language);
}
