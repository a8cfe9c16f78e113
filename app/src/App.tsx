import '../global.css';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type HeroUINativeConfig, HeroUINativeProvider } from 'heroui-native/provider';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { MAX_TEXT_SCALE } from '@/components/Text';
import type { Runtime } from '@/effects/runtime';
import { Navigation } from '@/navigation/Navigation';
import { LaunchScreen } from '@/screens/launch/Launch.screen';
import { CrashScreen } from '@/screens/recovery/Crash.screen';
import { NewerDataScreen } from '@/screens/recovery/NewerData.screen';
import type { Stores } from '@/stores';
import { StoresContext } from '@/stores/hooks';

const UI: HeroUINativeConfig = {
  textProps: { maxFontSizeMultiplier: MAX_TEXT_SCALE },
  textInputProps: { maxFontSizeMultiplier: MAX_TEXT_SCALE },
  devInfo: { stylingPrinciples: false },
};

/** Without initial metrics, `SafeAreaProvider` renders a blank frame while it measures the window. */
const ZERO_METRICS = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function Screens({ stores }: { stores: Stores }): ReactNode {
  // A failed request shows at once, with its own retry button.
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always' } } }),
  );
  return (
    <StoresContext value={stores}>
      <QueryClientProvider client={queries}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <Navigation />
        </ErrorBoundary>
      </QueryClientProvider>
    </StoresContext>
  );
}

function UiRoot({ runtime }: { runtime: Runtime }): ReactNode {
  const { stores, generation } = useStore(runtime);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics ?? ZERO_METRICS}>
        <KeyboardProvider>
          <HeroUINativeProvider config={UI}>
            <StatusBar style="auto" />
            {stores ? <Screens key={generation} stores={stores} /> : <NewerDataScreen />}
          </HeroUINativeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  const { stores } = useStore(runtime);
  // Modules load on first use, so `LaunchScreen` is drawn before the libraries of `UiRoot` are evaluated.
  const [isLaunching, setIsLaunching] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsLaunching(false));
    return () => clearTimeout(timeout);
  }, []);

  if (!isLaunching || !stores) return <UiRoot runtime={runtime} />;
  return (
    <StoresContext value={stores}>
      <ErrorBoundary fallback={null}>
        <LaunchScreen />
      </ErrorBoundary>
    </StoresContext>
  );
}
