import { type ReactNode, useEffect, useMemo } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { PALETTES } from '../constants/look';
import { usePreference } from '../hooks/usePreference';
import { useTextScale } from '../utils/textScale';

export function LookProvider({ children }: { children: ReactNode }) {
  const [appearance] = usePreference('appearance');
  const device = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? device : appearance;
  const { textScale, manualTextScale } = useTextScale();
  const look = useMemo(
    () => ({ ...PALETTES[scheme], textScale, manualTextScale }),
    [scheme, textScale, manualTextScale],
  );

  // The platform draws scroll bars, keyboards and date pickers itself.
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
    else Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, scheme]);

  return <ThemeProvider theme={look}>{children}</ThemeProvider>;
}
