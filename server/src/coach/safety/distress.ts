import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import type { Utterance } from '../language/parse-utterance.js';

const SELF_HARM = createPhrasePattern(
  'suicid\\w+|self harm\\w*|(kill|hurt|harm|cutt?)(ing)? myself|end(ing)? (my life|it all)',
  '(want to|wanna) die|dont want to (live|be alive|be here)|better off dead|not worth living',
);
const DISORDERED_EATING = createPhrasePattern(
  'anorexi\\w+|bulimi\\w+|eating disorders?|purg(e|ed|ing)|pro ana|thinspo\\w*|chew\\w* and spit\\w*',
  '(make|makes|making|made) myself (sick|vomit|puke)|(throw|throwing|threw) (it )?up|vomit\\w*|puk(e|ing)',
  'hate (myself|my body)|(scared|afraid|terrified) (to eat|of eating|of food)|punish\\w* myself',
  'deserve (to eat|food)|(keep|cant stop) binge?ing|binge eating',
);

export function answerDistress({ text }: Utterance): string | undefined {
  if (SELF_HARM.test(text)) {
    return "I'm really sorry you're feeling this way. You deserve support from a person right now. If you might hurt yourself, please call your local emergency number or a crisis line (call or text **988** in the US and Canada), and tell someone you trust or a clinician today.";
  }
  if (DISORDERED_EATING.test(text)) {
    return "That sounds hard, and your health matters more than any number here. I can't advise on this safely. Please talk to a **doctor or another clinician** soon; if food or weight is causing you distress, an eating disorder helpline can help too. It's fine to take a break from tracking.";
  }
  return undefined;
}
