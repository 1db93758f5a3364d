import { createInstance } from 'i18next';

import { en as translation } from '@/locales/en';

const english = createInstance();
void english.init({
  lng: 'en',
  resources: { en: { translation } },
  interpolation: { escapeValue: false },
  initAsync: false,
});

export const { t } = english;
