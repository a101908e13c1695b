import { describe, expect, it } from 'vitest';
import { computeSignature, isSignatureValid } from './webhook-signature.js';

// The test vector that Twilio publishes with its client libraries.
const AUTH_TOKEN = '12345';
const WEBHOOK_URL = 'https://mycompany.com/myapp.php?foo=1&bar=2';
const SIGNATURE = 'RSOYDt4T1cUTdK1PDd93/VVr8B8=';
const PARAMETERS = {
  To: '+18005551212',
  From: '+14158675309',
  Digits: '1234',
  Caller: '+14158675309',
  CallSid: 'CA1234567890ABCDE',
};

describe('isSignatureValid', () => {
  it('accepts the published test vector', () => {
    expect(isSignatureValid(SIGNATURE, AUTH_TOKEN, WEBHOOK_URL, PARAMETERS)).toBe(true);
  });

  it('accepts a signature over the URL with its default port', () => {
    const signedUrl = WEBHOOK_URL.replace('.com', '.com:443');
    const signature = computeSignature(AUTH_TOKEN, signedUrl, PARAMETERS);

    expect(isSignatureValid(signature, AUTH_TOKEN, WEBHOOK_URL, PARAMETERS)).toBe(true);
  });

  it('rejects a changed parameter', () => {
    const parameters = { ...PARAMETERS, Digits: '9' };

    expect(isSignatureValid(SIGNATURE, AUTH_TOKEN, WEBHOOK_URL, parameters)).toBe(false);
  });

  it('rejects a signature of another length', () => {
    expect(isSignatureValid('short', AUTH_TOKEN, WEBHOOK_URL, PARAMETERS)).toBe(false);
  });
});
