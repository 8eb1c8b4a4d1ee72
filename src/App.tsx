import '../global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { Provider as StoreProvider } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { SheetHost } from '@/components/SheetHost';
import { ToastHost } from '@/components/ToastHost';
import { FONT_SOURCES } from '@/config/fonts';
import { useAppState } from '@/hooks/useAppState';
import { ModeSwitch } from '@/navigation/ModeSwitch';
import type { Services } from '@/services/types';

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const appState = useAppState(services);
  const isReady = appState !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider key={appState.id} store={appState.store}>
          <QueryClientProvider client={appState.queryClient}>
            <ErrorBoundary onError={services.crashReporter.reportError}>
              <ModeSwitch />
              <SheetHost />
              <ToastHost />
            </ErrorBoundary>
          </QueryClientProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
