import type { UserRow } from '../users/users.table.js';
import type { AccountRow } from './auth.table.js';

/** The authenticated caller of a request. */
export interface Principal {
  sessionId: string;
  account: AccountRow;
  /** Null until onboarding is complete. */
  user: UserRow | null;
}

declare module 'fastify' {
  interface FastifyRequest {
    principal?: Principal;
  }
}
