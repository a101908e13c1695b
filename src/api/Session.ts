import { HttpStatusCode } from 'axios';
import { jwtDecode } from 'jwt-decode';
import {
  getActiveAccountId,
  type MemberStore,
  openMemberStore,
  setActiveAccountId,
} from '@/lib/memberStore';
import type { Services } from '@/services/services.types';
import { deleteQueuedPhotos } from '@/sync/queueStorage';
import { getErrorStatus } from './errors';
import { refreshSession, revokeSession } from './generated/client';
import type { Tokens } from './generated/client.schemas';

const REFRESH_MARGIN_MS = 5 * 60_000;
const REVOCATION_TIMEOUT_MS = 3000;

type SessionServices = Pick<
  Services,
  'clock' | 'files' | 'photoStorage' | 'storage' | 'tokenStore'
>;

interface AccessTokenClaims {
  sub: string;
  exp: number;
}

export interface Member {
  accountId: string;
  store: MemberStore;
}

/** Who is signed in on this phone, and their tokens. */
export class Session {
  private member: Member | null = null;
  private tokens: Tokens | null = null;
  private pendingRefresh: Promise<void> | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly services: SessionServices) {
    // The iOS keychain outlives a reinstall, so tokens count only beside an active account id.
    const storedTokens = getActiveAccountId(services.storage) && services.tokenStore.readTokens();
    if (storedTokens) this.setMember(storedTokens);
  }

  readonly getMember = (): Member | null => this.member;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  signIn(tokens: Tokens): void {
    this.services.tokenStore.writeTokens(tokens);
    this.setMember(tokens);
  }

  /** Ends the session and erases the member's data from this phone, also when offline. */
  async signOut(): Promise<void> {
    const { member } = this;
    await revokeSession({ timeout: REVOCATION_TIMEOUT_MS }).catch(() => undefined);
    if (member) deleteQueuedPhotos(member.store, this.services.photoStorage);
    member?.store.erase();
    this.services.files.deleteCachedFiles();
    void this.services.photoStorage.clearImageCache();
    this.endSession();
  }

  /** Resolves to a token that is not about to expire, or to undefined when signed out. */
  async getAccessToken(): Promise<string | undefined> {
    if (this.tokens && this.isExpiring(this.tokens.accessToken)) await this.refreshTokens();
    return this.tokens?.accessToken;
  }

  /** Concurrent callers share one request, because each refresh rotates the refresh token. */
  refreshTokens(): Promise<void> {
    this.pendingRefresh ??= this.exchangeRefreshToken().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async exchangeRefreshToken(): Promise<void> {
    const previousTokens = this.tokens;
    if (!previousTokens) return;
    try {
      const tokens = await refreshSession({ refreshToken: previousTokens.refreshToken });
      if (this.tokens !== previousTokens) return;
      this.services.tokenStore.writeTokens(tokens);
      this.tokens = tokens;
    } catch (error) {
      if (getErrorStatus(error) === HttpStatusCode.Unauthorized && this.tokens === previousTokens)
        this.endSession();
      throw error;
    }
  }

  private isExpiring(accessToken: string): boolean {
    const expiresAtMs = jwtDecode<AccessTokenClaims>(accessToken).exp * 1000;
    return expiresAtMs - this.services.clock.now().getTime() < REFRESH_MARGIN_MS;
  }

  /** Forgets the tokens but keeps the member's store, so queued logs are sent after the next sign-in. */
  endSession(): void {
    this.services.tokenStore.writeTokens(null);
    this.setMember(null);
  }

  private setMember(tokens: Tokens | null): void {
    const { storage } = this.services;
    const accountId = tokens ? jwtDecode<AccessTokenClaims>(tokens.accessToken).sub : null;
    setActiveAccountId(storage, accountId);
    this.tokens = tokens;
    this.member = accountId ? { accountId, store: openMemberStore(storage, accountId) } : null;
    this.listeners.forEach((listener) => listener());
  }
}
