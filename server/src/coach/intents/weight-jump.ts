import { KCAL_PER_KG } from '../../forecast/engine/energy.js';
import { roundToMultiple } from '../../forecast/engine/numbers.js';
import type { Forecast } from '../../forecast/forecast.dto.js';
import { toKilograms, type WeightUnit } from '../../units/weight-units.js';
import type { CoachContext } from '../coach-context.js';
import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import type { Utterance } from '../language/parse-utterance.js';
import { describeNextStep } from '../wording/describe-next-step.js';
import {
  formatKcal,
  formatPace,
  formatWeight,
  joinParagraphs,
  joinSentences,
} from '../wording/format-values.js';
import { NO_FORECAST_ANSWER } from './progress.js';

const MIN_REPORTED_CHANGE_KG = 0.1;
const WEIGHT_JUMP = createPhrasePattern(
  '(weight|scales?|weigh in|number) (\\S+ ){0,4}(up|higher|jump\\w*|spik\\w+|increas\\w+|ris\\w+|rose|swing\\w*|bounc\\w+|all over|drop(ped)? (so(?! far)|by|\\d)|chang\\w+ so)',
  '(jump|spike|increase|rise|drop) (in|on) (my |the )?(weight|scale)|(the|sudden) (jump|spike|gain|drop)',
  'fluctuat\\w+|water (weight|retention)|(retaining|holding) water|bloat\\w*|weigh(ing)? more',
  '^(?!.*\\b(or|which)\\b).*\\b(i|im|woke) .*(heavier|lighter (today|this|than))',
  'gain\\w* .*(overnight|weekend|in (a|1|2) days?|since yesterday)',
  '(im|am i|i am|went|go|gone|^up) (up )?(\\S+ ){1,2}(kg|lb) (since|from|today|this|after|in)',
  '(im|am i|i am|went|i go) up|(?<!(have|much) )(i|ive) (just |suddenly )?(gained|put on)|^gained',
  '(why|how) (did|have|do) i (gain|gained|put on)|(kg|lb|weight) overnight',
);

function describeLastChange({ history }: Forecast, unit: WeightUnit): string | undefined {
  const [previousKg, lastKg] = history.flatMap(({ weightKg }) => weightKg ?? []).slice(-2);
  if (previousKg === undefined || lastKg === undefined) return undefined;
  const changeKg = lastKg - previousKg;
  return Math.abs(changeKg) < MIN_REPORTED_CHANGE_KG
    ? 'Your last two logged weights are about the same.'
    : `Your last logged weight is **${formatWeight(changeKg, unit)} ${changeKg > 0 ? 'above' : 'below'}** the one before.`;
}

/** "Why did my weight jump?", "I gained a kilo overnight". */
export function answerWeightJump({ text }: Utterance, context: CoachContext): string | undefined {
  if (!WEIGHT_JUMP.test(text)) return undefined;
  const { forecast, insight, unit } = context;
  const kcalPerUnit = roundToMultiple(toKilograms(1, unit) * KCAL_PER_KG, 100);
  return joinParagraphs(
    `A change over a day or two is mostly **water**: salt, carbs, a late meal or a hard workout all move the scale. Gaining 1 ${unit} of fat takes about ${formatKcal(kcalPerUnit)} more than you burn.`,
    forecast && !forecast.needsAnotherDay
      ? joinSentences(
          describeLastChange(forecast, unit),
          `Your trend is the number to watch: it's ${formatWeight(forecast.trendKg, unit)} and ${formatPace(forecast.trendKgPerWeek, unit)}.`,
          insight?.tone === 'warning' && describeNextStep(context),
        )
      : NO_FORECAST_ANSWER,
  );
}
