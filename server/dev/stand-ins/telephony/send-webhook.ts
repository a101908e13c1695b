import { computeSignature, SIGNATURE_HEADER } from '../../../src/telephony/webhook-signature.js';
import { TELEPHONY_ENVIRONMENT } from './telephony-environment.js';

/** Posts a signed webhook as the provider does, and resolves to the TwiML of the response. */
export async function sendWebhook(url: string, fields: Record<string, string>): Promise<string> {
  const { TELEPHONY_ACCOUNT_SID, TELEPHONY_AUTH_TOKEN } = TELEPHONY_ENVIRONMENT;
  const parameters = { AccountSid: TELEPHONY_ACCOUNT_SID, ApiVersion: '2010-04-01', ...fields };
  const response = await fetch(url, {
    method: 'POST',
    headers: { [SIGNATURE_HEADER]: computeSignature(TELEPHONY_AUTH_TOKEN, url, parameters) },
    body: new URLSearchParams(parameters),
  });
  if (!response.ok) throw new Error(`Webhook ${url} failed with status ${response.status}`);
  return response.text();
}
