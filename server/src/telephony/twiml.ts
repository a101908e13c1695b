import XMLBuilder from 'fast-xml-builder';

const builder = new XMLBuilder({
  attributeNamePrefix: '@',
  ignoreAttributes: false,
  suppressBooleanAttributes: false,
  suppressEmptyNode: true,
});

function buildResponse(verbs: object): string {
  return builder.build({ Response: verbs });
}

export function buildEmptyTwiml(): string {
  return buildResponse({});
}

/** Says closingText, if there is one, and ends the call. */
export function buildHangupTwiml(closingText?: string): string {
  return buildResponse({ Say: closingText, Hangup: {} });
}

/** Says prompt, then posts the caller's speech, digits or silence to actionUrl. */
export function buildGatherTwiml(prompt: string, actionUrl: string): string {
  return buildResponse({
    Gather: {
      '@input': 'dtmf speech',
      '@action': actionUrl,
      '@actionOnEmptyResult': 'true',
      '@speechTimeout': '2',
      Say: prompt,
    },
  });
}
