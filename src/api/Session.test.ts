import { saveEntries } from '@/sync/queueStorage';
import { buildTokens } from '../../test/support/builders';
import { createTestServices } from '../../test/support/createTestServices';
import { buildErrorResponse, mockApi, NO_RESPONSE } from '../../test/support/mockApi';
import { createAuthorizer } from './createAuthorizer';
import { getUser } from './generated/client';
import { configureHttpClient } from './httpClient';
import { Session } from './Session';

const EXPIRING_TOKENS = buildTokens({ expiresAt: '2027-01-06T12:02:00Z' });
const NEW_TOKENS = buildTokens();

function startSession(tokens, handlers = {}) {
  const services = createTestServices({ isSignedIn: false });
  const session = new Session(services);
  configureHttpClient(services.apiUrl, createAuthorizer(session));
  session.signIn(tokens);
  const api = mockApi({ 'POST /auth/refresh': NEW_TOKENS, 'GET /me': {}, ...handlers });
  return { api, services, session };
}

function listSentTokens(api) {
  return api
    .listRequests('GET /me')
    .map(({ headers }) => headers.Authorization?.replace('Bearer ', ''));
}

it('refreshes a token before it expires', async () => {
  const { api } = startSession(EXPIRING_TOKENS);

  await getUser();

  expect(listSentTokens(api)).toEqual([NEW_TOKENS.accessToken]);
});

it('refreshes once for concurrent requests', async () => {
  const { api } = startSession(EXPIRING_TOKENS);

  await Promise.all([getUser(), getUser()]);

  expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it('repeats a request whose token the server refused', async () => {
  startSession(buildTokens(), {
    'GET /me': ({ headers }) =>
      headers.Authorization.endsWith(NEW_TOKENS.accessToken)
        ? { id: 'user-1' }
        : buildErrorResponse(401, 'unauthorized'),
  });

  expect(await getUser()).toEqual({ id: 'user-1' });
});

it('keeps its tokens when the refresh response is lost', async () => {
  const { services } = startSession(EXPIRING_TOKENS, { 'POST /auth/refresh': NO_RESPONSE });

  await expect(getUser()).rejects.toThrow('Network Error');

  expect(services.tokenStore.readTokens()).toEqual(EXPIRING_TOKENS);
});

it("keeps the member's store when the session expires", async () => {
  const { session } = startSession(EXPIRING_TOKENS, {
    'POST /auth/refresh': buildErrorResponse(401, 'session_expired'),
  });
  session.getMember().store.set('key', 'value');

  await expect(getUser()).rejects.toThrow('401');
  expect(session.getMember()).toBeNull();
  session.signIn(NEW_TOKENS);

  expect(session.getMember().store.getString('key')).toBe('value');
});

it("does not repeat a request with the next member's token", async () => {
  const otherTokens = buildTokens({ accountId: 'account-2' });
  const { api, session } = startSession(NEW_TOKENS, {
    'POST /auth/refresh': otherTokens,
    'GET /me': () => {
      session.signIn(otherTokens);
      return buildErrorResponse(401, 'unauthorized');
    },
  });

  await expect(getUser()).rejects.toThrow('401');

  expect(listSentTokens(api)).not.toContain(otherTokens.accessToken);
});

it("erases the member's store at sign-out, including late writes", async () => {
  const { session } = startSession(NEW_TOKENS);
  const { store } = session.getMember();
  store.set('early', 'value');

  await session.signOut();
  store.set('late', 'value');

  expect(store.getAllKeys()).toEqual([]);
});

it("deletes only the member's own queued photos at sign-out", async () => {
  const {
    session,
    services: { photoStorage },
  } = startSession(NEW_TOKENS);
  photoStorage.savePhoto('own', 'file:///own.jpg');
  photoStorage.savePhoto('other', 'file:///other.jpg');
  saveEntries(session.getMember().store, [{ status: 'pending', write: { photoId: 'own' } }]);

  await session.signOut();

  expect(photoStorage.findPhotoUri('own')).toBeNull();
  expect(photoStorage.findPhotoUri('other')).toBe('file:///other.jpg');
});

it('ignores tokens that survived a reinstall', () => {
  const services = createTestServices({ isSignedIn: false });
  services.tokenStore.writeTokens(NEW_TOKENS);

  expect(new Session(services).getMember()).toBeNull();
});
