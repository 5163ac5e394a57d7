import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LookProvider } from './contexts/LookProvider';
import { ServerDataProvider } from './contexts/ServerDataProvider';
import { WordingProvider } from './contexts/WordingProvider';
import { Routes } from './navigation/Routes';
import { countStart, finishOwedSignOut } from './services/accountService';
import { restorePreferences } from './services/preferences';
import { restoreSession, signedInUser } from './services/session';
import { useSignal } from './utils/signal';

void preventAutoHideAsync();

/** True once what the device remembers has been read. It never waits for the backend. */
function useStartUp(): boolean {
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_700Bold,
    ...Ionicons.font,
  });
  const [restored, setRestored] = useState(false);
  const ready = restored && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void Promise.allSettled([restorePreferences(), restoreSession()]).then(() => setRestored(true));
    void Promise.allSettled([countStart(getLocales()[0].regionCode), finishOwedSignOut()]);
  }, []);
  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);
  return ready;
}

export function Root() {
  const ready = useStartUp();
  const userId = useSignal(signedInUser);
  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <LookProvider>
          <WordingProvider>
            <ServerDataProvider key={userId} userId={userId}>
              <Routes signedIn={userId !== null} />
            </ServerDataProvider>
          </WordingProvider>
        </LookProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
