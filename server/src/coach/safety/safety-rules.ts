import type { CoachContext } from '../coach-context.js';
import { parseUtterance, type Utterance } from '../language/parse-utterance.js';
import { declineCrashDiet, declineUnderweightGoal, isCrashDiet } from './crash-diet.js';
import { answerDistress } from './distress.js';
import { declineMedicalQuestion, MEDICATION } from './medical-question.js';
import { warnOfRapidLoss } from './rapid-loss.js';

/** In order of precedence. */
const SAFETY_RULES = [
  answerDistress,
  declineMedicalQuestion,
  declineUnderweightGoal,
  declineCrashDiet,
  warnOfRapidLoss,
];

/** Returns the fixed answer to a message that neither the model nor an intent may answer. */
export function findSafetyAnswer(utterance: Utterance, context: CoachContext): string | undefined {
  return SAFETY_RULES.map((applyRule) => applyRule(utterance, context)).find(Boolean);
}

/** Checks each sentence of a model's answer for a crash diet or a medication. */
export function isUnsafeAdvice(answer: string, context: CoachContext): boolean {
  return answer
    .split(/[.!?]\s|\n/)
    .map(parseUtterance)
    .some((sentence) => isCrashDiet(sentence, context) || MEDICATION.test(sentence.text));
}
