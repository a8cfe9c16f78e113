import '../global.css';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type HeroUINativeConfig, HeroUINativeProvider } from 'heroui-native/provider';
import { type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { MAX_TEXT_SCALE } from '@/components/Text';
import type { Runtime } from '@/effects/runtime';
import { Navigation } from '@/navigation/Navigation';
import { CrashScreen } from '@/screens/recovery/Crash.screen';
import { NewerDataScreen } from '@/screens/recovery/NewerData.screen';
import type { Stores } from '@/stores';
import { StoresContext } from '@/stores/hooks';

const UI: HeroUINativeConfig = {
  textProps: { maxFontSizeMultiplier: MAX_TEXT_SCALE },
  textInputProps: { maxFontSizeMultiplier: MAX_TEXT_SCALE },
  devInfo: { stylingPrinciples: false },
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

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  const { stores, generation } = useStore(runtime);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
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
