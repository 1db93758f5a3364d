import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState } from 'react';

import { fontFiles } from '@/constants/font-files';
import { useLanguage } from '@/data/settings/use-language';
import { i18n } from '@/lib/i18n';

import { startUp } from './start-up';

/** Loads the fonts and all stored data behind the splash screen, and keeps the texts in the chosen language. */
export function useAppReady(): { hasFonts: boolean; ready: boolean } {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [started, setStarted] = useState(false);
  const { locale } = useLanguage();
  const hasFonts = fontsLoaded || fontError !== null;
  const ready = started && hasFonts;

  useEffect(() => {
    void startUp().then(() => setStarted(true));
  }, []);

  useLayoutEffect(() => {
    void i18n.changeLanguage(locale);
    globalThis.document?.documentElement.setAttribute('lang', locale);
  }, [locale]);

  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);

  return { hasFonts, ready };
}
