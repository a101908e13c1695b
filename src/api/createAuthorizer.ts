import { HttpStatusCode } from 'axios';
import { getErrorStatus } from './errors';
import type { Authorizer } from './httpClient';
import type { Session } from './Session';

/** Sends each request with the session's token, and once more after a refresh if it is refused. */
export function createAuthorizer(session: Session): Authorizer {
  return async (sendWithToken) => {
    const member = session.getMember();

    // A request must never be sent in the name of a member who signed in after it was made.
    async function getToken(): Promise<string | undefined> {
      const accessToken = await session.getAccessToken();
      return session.getMember() === member ? accessToken : undefined;
    }

    const accessToken = await getToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (!accessToken || getErrorStatus(error) !== HttpStatusCode.Unauthorized) throw error;
      // A phone whose clock is behind does not see the expiry coming.
      await session.refreshTokens();
      return sendWithToken(await getToken());
    }
  };
}
