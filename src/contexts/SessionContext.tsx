import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useState,
  useSyncExternalStore,
} from 'react';
import { createAuthorizer } from '@/api/createAuthorizer';
import { configureHttpClient } from '@/api/httpClient';
import { type Member, Session } from '@/api/Session';
import type { Services } from '@/services/services.types';
import type { KeyValueStore } from '@/services/storage/storage.types';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const SessionContext = createContext<Session | null>(null);
const MemberContext = createContext<Member | null>(null);

function startSession(services: Services): Session {
  const session = new Session(services);
  configureHttpClient(services.apiUrl, createAuthorizer(session));
  return session;
}

/** Remounts its children when the member changes, so that no state passes between members. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [session] = useState(() => startSession(services));
  const member = useSyncExternalStore(session.subscribe, session.getMember);
  return (
    <SessionContext value={session}>
      <MemberContext key={member?.accountId} value={member}>
        {children}
      </MemberContext>
    </SessionContext>
  );
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

/** The signed-in member's encrypted store, which signing out erases. */
export function useMemberStore(): KeyValueStore {
  return useRequiredContext(MemberContext, 'A signed-in SessionProvider').store;
}
