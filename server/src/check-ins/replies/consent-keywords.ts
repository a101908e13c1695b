const OPT_OUT_MESSAGE =
  /^(stop ?all|unsubscribe|cancel|end|quit|revoke|opt ?out|stop)( (texting|calling|messaging|texts|calls|messages|it|now))?( me)?$/;
const OPT_IN_MESSAGE = /^(start|unstop|yes)$/;

export type ConsentChange = 'opt_out' | 'opt_in';

/** optOutType is the provider's own classification, which only some accounts receive. */
export function classifyConsentChange(
  text: string,
  optOutType: string | undefined,
): ConsentChange | undefined {
  const words = text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  const message = words.filter((word) => word !== 'please').join(' ');
  if (optOutType === 'STOP' || OPT_OUT_MESSAGE.test(message)) return 'opt_out';
  if (optOutType === 'START' || OPT_IN_MESSAGE.test(message)) return 'opt_in';
  return undefined;
}
