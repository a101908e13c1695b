import type { CoachContext } from '../coach-context.js';
import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import type { Utterance } from '../language/parse-utterance.js';
import { formatBullets, joinParagraphs } from '../wording/format-values.js';
import { describeRemaining } from './remaining-budget.js';

export const SUPPORTED_TOPICS = joinParagraphs(
  'You can tell me what you ate, or ask me:',
  formatBullets([
    "what's left today, and what fits",
    'what a food contains, or how two compare',
    'whether an amount suits a meal or a day',
    'about your progress, or why your weight moved',
  ]),
);

const GREETING =
  /^(hi|hiya|hello|hey|yo|(good )?(morning|afternoon|evening)|how are you)( ,)?( there| coach| how are you)?$/;
const ACKNOWLEDGEMENT =
  /^((thanks|thank you|thx|cheers|ok|great|cool|nice|perfect|awesome|got it|sounds good|that helps|yes|no|bye|goodbye|good night|a lot|so much|very much|coach|,)( |$))+$/;
const HELP_REQUEST = createPhrasePattern(
  '^help( me)?$|what (else )?(can|do) you (do|help|know|answer)|what can i ask|(who|what) are you',
  'how (can|do) you (help|work)|how does this work|^can you help( me)?$',
);

export function answerSmallTalk({ text }: Utterance, context: CoachContext): string | undefined {
  if (GREETING.test(text)) {
    return `Hello! ${describeRemaining('kcal', context.today)} What can I help with?`;
  }
  if (ACKNOWLEDGEMENT.test(text)) return "I'm here whenever you need me.";
  if (HELP_REQUEST.test(text)) return `I'm your nutrition coach. ${SUPPORTED_TOPICS}`;
  return undefined;
}
