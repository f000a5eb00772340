import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from '@/api/queryClient';
import { useConnectionMonitor } from '@/api/useConnectionMonitor';
import { ToastHost } from '@/components';
import { IdleLock } from '@/features/till';
import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/types';
import { useAuthStore } from '@/stores/authStore';
import { useTillStore } from '@/stores/tillStore';

import { PinPadPage } from './(auth)/pin-pad/page';
import { SignInPage } from './(auth)/sign-in/page';
import { AppErrorBoundary } from './ErrorBoundary';
import { SignedInApp } from './SignedInApp';
import { useStartup } from './useStartup';

type AuthScopeProps = { token: string | null; lockedTillId: string | null };

function renderScope({ token, lockedTillId }: AuthScopeProps): ReactElement {
  if (!token) return <SignInPage />;
  if (lockedTillId) return <PinPadPage tillId={lockedTillId} />;
  return (
    <IdleLock>
      <SignedInApp token={token} />
    </IdleLock>
  );
}

/** Each token and each unlock gets its own cache, so that no member sees another's data. */
function AuthScope(props: AuthScopeProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useConnectionMonitor();
  return <QueryClientProvider client={queryClient}>{renderScope(props)}</QueryClientProvider>;
}

export function App({ services }: { services: Services }): ReactElement | null {
  const isReady = useStartup(services);
  const token = useAuthStore((state) => state.token);
  const lockedTillId = useTillStore((state) => (state.isLocked ? state.tillId : null));
  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar style="dark" />
          <AppErrorBoundary>
            <AuthScope key={`${token}:${lockedTillId}`} token={token} lockedTillId={lockedTillId} />
          </AppErrorBoundary>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
