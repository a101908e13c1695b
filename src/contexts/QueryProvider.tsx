import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createPersistOptions, createQueryClient } from '@/api/queryClient';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

/** The member's query cache, restored from their store and refreshed on foreground and reconnect. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { network } = useServices();
  const session = useSession();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(session.getMember()?.store));

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => network.watchConnection(setOnline));
    focusManager.setEventListener((setFocused) => {
      const subscription = AppState.addEventListener('change', (state) =>
        setFocused(state === 'active'),
      );
      return () => subscription.remove();
    });
  }, [network]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
