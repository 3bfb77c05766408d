import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { cache } from '../data/cache';
import { accountOf, useSession } from '../data/session/store';
import { Features } from '../extend/slots';
import { StatusBar } from '../platform/status-bar';
import { Toasts } from '../platform/toast';
import { Confirmations } from '../ui/confirm';
import { features } from './features';
import { Navigator } from './navigator';

export function App(): ReactNode {
  const account = useSession(accountOf);
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={cache}>
        <Features value={features}>
          {/* A new account starts from the URL again, so a link survives signing in. */}
          <Navigator key={account} signedIn={account !== undefined} />
          <Confirmations />
          <Toasts />
          <StatusBar style="auto" />
        </Features>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
