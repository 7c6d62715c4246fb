import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppServicesContext, type AppServices } from '@/context/app-services';
import { ComparisonStoreContext, createComparisonStore } from '@/context/comparison-store';
import { createQueryClient } from '@/hooks/journal-queries';
import { StartupGate } from './startup-gate';

export function App({ services }: { services: AppServices }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [comparisonStore] = useState(createComparisonStore);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <ComparisonStoreContext value={comparisonStore}>
                <StartupGate />
              </ComparisonStoreContext>
            </QueryClientProvider>
          </AppServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
