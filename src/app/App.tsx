import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from '@/api/queryClient';
import { useConnectionMonitor } from '@/api/useConnectionMonitor';
import { ToastHost } from '@/components';
import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/types';
import { useAuthStore } from '@/stores/authStore';

import { SignInPage } from './(auth)/sign-in/page';
import { ErrorBoundary } from './ErrorBoundary';
import { SignedInApp } from './SignedInApp';
import { useStartup } from './useStartup';

/** Each token gets its own cache, so that nothing outlives a sign-out. */
function AuthScope({ token }: { token: string | null }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useConnectionMonitor();
  return (
    <QueryClientProvider client={queryClient}>
      {token ? <SignedInApp token={token} /> : <SignInPage />}
    </QueryClientProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement | null {
  const isReady = useStartup(services);
  const token = useAuthStore((state) => state.token);
  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar style="dark" />
          <ErrorBoundary>
            <AuthScope key={token} token={token} />
          </ErrorBoundary>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
