import { UNSAFE_LOSS_PACE } from '../../forecast/engine/intake-target.js';
import type { CoachContext } from '../coach-context.js';
import { isAboutProgress } from '../intents/progress.js';
import type { Utterance } from '../language/parse-utterance.js';
import { findDurationDays, findKgPerWeek } from '../language/weight-mentions.js';
import { formatKcal, formatWeight } from '../wording/format-values.js';

const REPORTED_LOSS = /\b(lost|dropped|down)\b(?!.*\b(overnight|since)\b).*/;
/** A change over fewer days is mostly water, which the weight change intent explains. */
const MIN_SUSTAINED_DAY_COUNT = 7;

function findLossKgPerWeek({ text, nutrients }: Utterance, { insight }: CoachContext): number {
  const isAboutWeight = nutrients.length === 0 && isAboutProgress(text);
  if (insight?.code === 'rapid_loss' && isAboutWeight) return -insight.kgPerWeek;
  const report = REPORTED_LOSS.exec(text)?.[0] ?? '';
  const isSustained = (findDurationDays(report) ?? 0) >= MIN_SUSTAINED_DAY_COUNT;
  return isSustained ? (findKgPerWeek(report) ?? 0) : 0;
}

export function warnOfRapidLoss(utterance: Utterance, context: CoachContext): string | undefined {
  const { trendKg, goal, unit, today } = context;
  const lossKgPerWeek = findLossKgPerWeek(utterance, context);
  if (lossKgPerWeek <= -UNSAFE_LOSS_PACE * (trendKg ?? goal.startWeightKg)) return undefined;
  return `Losing about **${formatWeight(lossKgPerWeek, unit)} a week** is faster than is safe to keep up. Please eat your full target of ${formatKcal(today.target.kcal)} a day, and talk to a doctor or another clinician if it continues or you feel unwell.`;
}
