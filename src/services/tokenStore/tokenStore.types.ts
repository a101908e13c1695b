import type { Tokens } from '@/api/generated/client.schemas';

export interface TokenStore {
  readTokens(): Tokens | null;
  /** null removes the stored tokens. */
  writeTokens(tokens: Tokens | null): void;
}
