import type { Language } from '@consolidation/core';
import { useLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { createContext, type ReactNode, use, useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { usePreference } from '../hooks/usePreference';
import { translatorFor } from '../i18n/translator';
import { Failure } from '../services/Failure';
import { type CurrencyLabel, type Notation, notationFor } from '../utils/notation';

export interface Wording {
  t: TFunction;
  write: Notation;
  /** Why something failed, in the user's language. */
  explain(error: unknown): string;
}

function wordingFor(language: Language, currency: CurrencyLabel, region: string | null): Wording {
  const t = translatorFor(language);
  return {
    t,
    write: notationFor(language, currency, region),
    explain: (error) => t(`problem.${error instanceof Failure ? error.code : 'internal'}`),
  };
}

const WordingContext = createContext<Wording | null>(null);

export function WordingProvider({ children }: { children: ReactNode }) {
  const [{ languageCode, regionCode }] = useLocales();
  const [chosen] = usePreference('language');
  const [currency] = usePreference('currency');
  const language = chosen ?? (languageCode === 'pt' ? 'pt-BR' : 'en');
  const wording = useMemo(() => wordingFor(language, currency, regionCode), [language, currency, regionCode]);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return <WordingContext value={wording}>{children}</WordingContext>;
}

export function useWording(): Wording {
  const wording = use(WordingContext);
  if (!wording) throw new Error('useWording needs a WordingProvider');
  return wording;
}
