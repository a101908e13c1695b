import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import type { Utterance } from '../language/parse-utterance.js';

const WEIGHT_REPORT = createPhrasePattern(
  '(log|record|add|enter) (my |a )?(weight|weigh in)',
  '^(i weighe?d?( in at)?|(my )?weight( today)?( is| was)?|im|log)? ?[\\d.]+( kg| lb)?( today| this morning| now)?$',
);
const LOG_CHANGE =
  /\b(delete|remove|undo|edit|change|fix)\b.*\b(meals?|logs?|entry|weigh ins?|breakfast|lunch|dinner)\b/;
const SETTINGS_CHANGE =
  /\b(change|set|update|edit|switch|delete|cancel|upgrade)\b.*\b(goal|target|units?|account|subscription|pro)\b/;

/** Points to the screen for a change that the coach cannot make. */
export function answerAppAction({ text }: Utterance): string | undefined {
  if (WEIGHT_REPORT.test(text)) {
    return "I can't save weigh-ins from here. Tap **Log weight** on Home, and your forecast updates straight away.";
  }
  if (LOG_CHANGE.test(text)) {
    return "I can't change your logs. Open **Timeline** and tap an entry to edit or delete it.";
  }
  if (SETTINGS_CHANGE.test(text) && !/\b(if|why|did|would)\b/.test(text)) {
    return "I can't change that from here. Tap your avatar to open **Settings**, where your goal, units and account are.";
  }
  return undefined;
}
