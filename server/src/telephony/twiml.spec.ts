import { expect, it } from 'vitest';
import { buildHangupTwiml } from './twiml.js';

it('escapes markup in spoken text', () => {
  expect(buildHangupTwiml('M&Ms; fish & chips</Say><Dial/>')).toContain(
    '<Say>M&amp;Ms; fish &amp; chips&lt;/Say&gt;&lt;Dial/&gt;</Say><Hangup/>',
  );
});

it('omits Say when there is no text', () => {
  expect(buildHangupTwiml()).toContain('<Response><Hangup/></Response>');
});
