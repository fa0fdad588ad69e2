import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { FeedbackProvider } from './src/components/FeedbackProvider';
import { Icon } from './src/components/Icon';
import { fontAssets } from './src/constants/fonts';
import { darkTheme, lightTheme } from './src/constants/theme';
import { useDevicePreference } from './src/hooks/usePreference';
import { RuntimeContext } from './src/hooks/useRuntime';
import { RootNavigator } from './src/navigation/RootNavigator';
import { UpdateOffer } from './src/screens/shell/UpdateOffer';
import { followOtherTabs } from './src/services/otherTabs';
import { createRuntime } from './src/services/runtime';

SplashScreen.preventAutoHideAsync();

const paperSettings = { icon: Icon };

/** `services` holds everything that touches the device; see src/platform/. */
export function App({ services }) {
  const [runtime] = useState(() => createRuntime(services));
  const [startup, setStartup] = useState(null);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = startup !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    runtime.restoreState().then(
      () => setStartup({}),
      (error) => setStartup({ error }),
    );
    return runtime.startBackgroundWork();
  }, [runtime]);

  useEffect(() => followOtherTabs(runtime), [runtime]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <ThemedApp startupError={startup.error} />
    </RuntimeContext>
  );
}

function ThemedApp({ startupError }) {
  const systemScheme = useColorScheme();
  const [themeMode] = useDevicePreference('themeMode', 'system');
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={isDark ? darkTheme : lightTheme} settings={paperSettings}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <ErrorBoundary initialError={startupError}>
            <FeedbackProvider>
              <RootNavigator />
              <UpdateOffer />
            </FeedbackProvider>
          </ErrorBoundary>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
