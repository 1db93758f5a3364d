import { useLocales } from 'expo-localization';

import { type Language } from '@/constants/languages';
import { useStore } from '@/hooks/use-store';
import { translations } from '@/lib/i18n';

import { settingsStore } from './settings-store';

const isTranslated = (code: string | null): code is Language => code !== null && code in translations;

/** The app's language, and its form on this device (en-GB, de-CH) for numbers and dates. */
export function useLanguage(): { language: Language; locale: string } {
  const choice = useStore(settingsStore).language;
  const locales = useLocales();
  const language =
    choice === 'system'
      ? (locales.map(({ languageCode }) => languageCode).find(isTranslated) ?? 'en')
      : choice;
  return {
    language,
    locale: locales.find(({ languageCode }) => languageCode === language)?.languageTag ?? language,
  };
}
