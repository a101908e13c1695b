import type { Tokens } from '@/api/generated/client.schemas';
import type { TokenStore } from '@/services/tokenStore/tokenStore.types';
import { createDevSetting } from '../controls/devSettings';

const tokensSetting = createDevSetting<Tokens | null>('tokens', null);

export function createFakeTokenStore(): TokenStore {
  return { readTokens: tokensSetting.get, writeTokens: tokensSetting.set };
}
