import type { Tokens } from '@/api/generated/client.schemas';
import { readSecret, writeSecret } from '../storage/keychain';
import type { TokenStore } from './tokenStore.types';

const TOKENS_KEY = 'tokens';

export function createTokenStoreAdapter(): TokenStore {
  return {
    readTokens: () => JSON.parse(readSecret(TOKENS_KEY) ?? 'null') as Tokens | null,
    writeTokens: (tokens) => writeSecret(TOKENS_KEY, JSON.stringify(tokens)),
  };
}
