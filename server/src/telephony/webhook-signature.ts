import { createHmac, timingSafeEqual } from 'node:crypto';

export const SIGNATURE_HEADER = 'x-twilio-signature';

export type WebhookParameters = Record<string, string | string[]>;

/** Returns the Base64 HMAC-SHA1 of url followed by each parameter's name and value, sorted. */
export function computeSignature(
  authToken: string,
  url: string,
  parameters: WebhookParameters,
): string {
  const hmac = createHmac('sha1', authToken).update(url);
  for (const name of Object.keys(parameters).toSorted()) {
    const values = new Set([parameters[name] ?? []].flat().toSorted());
    for (const value of values) hmac.update(name + value);
  }
  return hmac.digest('base64');
}

/** Providers sign url either with or without its port, so both forms are accepted. */
export function isSignatureValid(
  signature: string,
  authToken: string,
  url: string,
  parameters: WebhookParameters,
): boolean {
  const { protocol, hostname, port, pathname, search } = new URL(url);
  const defaultPort = protocol === 'https:' ? '443' : '80';
  const received = Buffer.from(signature);
  return [hostname, `${hostname}:${port || defaultPort}`].some((host) => {
    const signedUrl = `${protocol}//${host}${pathname}${search}`;
    const expected = Buffer.from(computeSignature(authToken, signedUrl, parameters));
    return expected.length === received.length && timingSafeEqual(expected, received);
  });
}
