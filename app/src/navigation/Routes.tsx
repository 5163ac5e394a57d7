import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { FlashStack } from '../components/common/FlashStack';
import { TYPEFACE } from '../constants/look';
import { useWording } from '../contexts/WordingProvider';
import { InstitutionsScreen, StrategiesScreen } from '../screens/analysis/AllocationScreens';
import { BenchmarksScreen } from '../screens/analysis/BenchmarksScreen';
import { PeriodsScreen } from '../screens/analysis/PeriodsScreen';
import { StatementScreen } from '../screens/analysis/StatementScreen';
import { LinkScreen } from '../screens/connections/LinkScreen';
import { HoldingFormScreen } from '../screens/holding/HoldingFormScreen';
import { InstitutionListScreen } from '../screens/operator/InstitutionListScreen';
import { MarketDataScreen } from '../screens/operator/MarketDataScreen';
import { SyncFailuresScreen } from '../screens/operator/SyncFailuresScreen';
import { AssetScreen } from '../screens/positions/AssetScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { RecoveryScreen } from '../screens/welcome/RecoveryScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { addresses } from './addresses';
import type { StackParams } from './routeParams';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

function useNavigationTheme() {
  const { dark, page, card, border, ink } = useTheme();
  return useMemo(() => {
    const font = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });
    return {
      dark,
      colors: { ...DefaultTheme.colors, background: page, card, border, text: ink.main, primary: ink.brand },
      fonts: {
        regular: font(TYPEFACE.regular),
        medium: font(TYPEFACE.medium),
        bold: font(TYPEFACE.bold),
        heavy: font(TYPEFACE.bold),
      },
    };
  }, [dark, page, card, border, ink]);
}

// `getComponent` keeps a screen's code from running until it is first opened.
export function Routes({ signedIn }: { signedIn: boolean }) {
  const { t } = useWording();
  const theme = useNavigationTheme();
  const restoring = useIsRestoring();
  const linking = useMemo(() => addresses(signedIn), [signedIn]);
  // The cache is read in a moment, and drawing empty screens meanwhile would only delay the filled ones.
  if (restoring) return null;
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ formatter: () => t('appName') }}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {signedIn ? (
          <>
            <Stack.Screen name="Tabs" getComponent={() => Tabs} />
            <Stack.Screen name="Strategies" getComponent={() => StrategiesScreen} />
            <Stack.Screen name="Institutions" getComponent={() => InstitutionsScreen} />
            <Stack.Screen name="Periods" getComponent={() => PeriodsScreen} />
            <Stack.Screen name="Benchmarks" getComponent={() => BenchmarksScreen} />
            <Stack.Screen name="Statement" getComponent={() => StatementScreen} />
            <Stack.Screen name="Asset" getComponent={() => AssetScreen} />
            <Stack.Screen name="HoldingForm" getComponent={() => HoldingFormScreen} />
            <Stack.Screen name="Link" getComponent={() => LinkScreen} />
            {Platform.OS === 'web' && (
              <>
                <Stack.Screen name="MarketData" getComponent={() => MarketDataScreen} />
                <Stack.Screen name="InstitutionList" getComponent={() => InstitutionListScreen} />
                <Stack.Screen name="SyncFailures" getComponent={() => SyncFailuresScreen} />
              </>
            )}
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
            <Stack.Screen name="PasswordReset" getComponent={() => RecoveryScreen} />
          </>
        )}
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      </Stack.Navigator>
      <FlashStack />
    </NavigationContainer>
  );
}
