import type { Language } from '@consolidation/core';
import { createInstance } from 'i18next';
import { english } from './english';
import { portuguese } from './portuguese';

const translations = createInstance();

// No text takes `count`: Hermes lacks the plural rules that it needs.
void translations.init({
  resources: { en: { translation: english }, 'pt-BR': { translation: portuguese } },
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const translatorFor = (language: Language) => translations.getFixedT(language);
