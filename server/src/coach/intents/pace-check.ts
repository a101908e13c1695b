import { toDailyKcal } from '../../forecast/engine/energy.js';
import { capPace } from '../../forecast/engine/intake-target.js';
import { roundToMultiple } from '../../forecast/engine/numbers.js';
import type { CoachContext } from '../coach-context.js';
import type { Utterance } from '../language/parse-utterance.js';
import { findKgPerWeek } from '../language/weight-mentions.js';
import { formatKcal, formatPace, formatWeight, joinSentences } from '../wording/format-values.js';

const INTENDED_CHANGE = /(?<!did i )\b(lose|losing|drop|shed|gain|gaining)\b.*/;

/** "Can I lose 1 lb a week?", "I want to gain 3 kg in two months". */
export function answerPaceCheck({ text }: Utterance, context: CoachContext): string | undefined {
  const [phrase = ''] = INTENDED_CHANGE.exec(text) ?? [];
  const magnitude = findKgPerWeek(phrase);
  if (!magnitude) return undefined;

  const { unit, trendKg, goal, forecast, today } = context;
  const isGain = phrase.startsWith('gain');
  const kgPerWeek = isGain ? magnitude : -magnitude;
  const safeKgPerWeek = capPace(kgPerWeek, trendKg ?? goal.startWeightKg);
  const pace = `**${formatWeight(safeKgPerWeek, unit, 2)} a week**`;
  const dailyKcal = roundToMultiple(Math.abs(toDailyKcal(safeKgPerWeek)), 10);
  return joinSentences(
    safeKgPerWeek === kgPerWeek
      ? `That's ${pace}, which is a safe pace for you.`
      : `That's faster than I can recommend. Aim for at most ${pace}.`,
    `It takes about ${formatKcal(dailyKcal)} a day ${isGain ? 'more' : 'less'} than you burn.`,
    `Today's target is ${formatKcal(today.target.kcal)}.`,
    forecast && `Your trend is ${formatPace(forecast.trendKgPerWeek, unit)}.`,
  );
}
