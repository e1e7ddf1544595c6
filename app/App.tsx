import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationHost, ToastHost } from '@/components/ui';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/lib/services/services';
import { darkPalette, lightPalette, PaletteContext } from '@/theme';

import { StartupGate } from './StartupGate';

// By default, a query's result waits for a timer, which on a phone means the next frame.
notifyManager.setScheduler(queueMicrotask);

function createQueryClient(): QueryClient {
  // Most queries read the phone's database, so none may wait for the network.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 60_000,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Children are drawn over the screens. */
export function App({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaletteContext value={palette}>
            <ServicesContext value={services}>
              <QueryClientProvider client={queryClient}>
                <StatusBar style="auto" />
                <StartupGate />
                <ConfirmationHost />
                <ToastHost />
                {children}
              </QueryClientProvider>
            </ServicesContext>
          </PaletteContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
