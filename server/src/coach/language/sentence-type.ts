import { createPhrasePattern } from './create-phrase-pattern.js';

const CLAUSE_START = '(?:^|, )(?:(?:hey|hi|ok|so|and|but|well|yes|coach|also|now|just) )*';

const LOG_REQUEST = new RegExp(
  `${CLAUSE_START}(?:(?:can|could|would|will) (?:you|u) |i (?:want|need|would like) to |id like to |lets )?` +
    '(?:log|track|record|add|put down)\\b(?! up)|\\b(?:you log|log (?:it|that|this)$)',
);
const AUXILIARY_OPENING = new RegExp(
  `${CLAUSE_START}(?:is|isnt|are|am|was|were|do|does|did|can(?! of)|could|should|would|will|shall|may|has|any|tell|show|give|explain|compare|suggest|recommend|help)\\b`,
);
/** Speech has no question mark, and its question can follow a statement. */
const QUESTION_PHRASE = createPhrasePattern(
  'what|which|why|how|who|when (?:will|do|am|is|should|can|would)|where (?:am|is|will|do)',
  '(?:is|was|does|will|would) (?:that|this|it)|(?:am|can|could|should|do|did|have|will) i',
  'enough|too (?:much|many|little|few|high|low)|vs|versus|wonder(?:ing)?|if i',
  '(?<!\\d |\\d g |\\d g of )(?:kcal|protein|carbs|fat|macros) (?:in|of|left)',
);

export function isLogRequest(text: string): boolean {
  return LOG_REQUEST.test(text) && !/\b(dont|not|never|how|did|should)\b/.test(text);
}

/** "Can you log a banana?" is a request, not a question. */
export function isQuestion(originalText: string, text: string): boolean {
  if (isLogRequest(text)) return false;
  return originalText.includes('?') || AUXILIARY_OPENING.test(text) || QUESTION_PHRASE.test(text);
}
