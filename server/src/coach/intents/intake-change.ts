import { toKgPerWeek } from '../../forecast/engine/energy.js';
import type { CoachContext } from '../coach-context.js';
import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import { findKcalAmount, type Utterance } from '../language/parse-utterance.js';
import {
  formatDate,
  formatKcal,
  formatPace,
  formatWeight,
  joinSentences,
} from '../wording/format-values.js';

const MAX_SCENARIO_DISTANCE_KCAL = 25;
const DECREASE = createPhrasePattern(
  '\\d+ (kcal )?(a day )?(less|fewer)|(cut|cutting|drop|reduce|lower|trim)( out| (\\w+ ){0,2}by| another)? \\d+',
);
const INCREASE = createPhrasePattern(
  '\\d+ (kcal )?(a day )?(more(?! than)|extra)|(add|added|adding|extra|increase (\\w+ ){0,2}by) \\d+',
);
const ENERGY_BALANCE = /\b(deficit|surplus)\b/;

/** "What if I eat 200 calories less?", "is a 500 calorie deficit ok". */
export async function answerIntakeChange(
  utterance: Utterance,
  context: CoachContext,
): Promise<string | undefined> {
  const { text } = utterance;
  const kcal = findKcalAmount(utterance);
  const [balanceName] = ENERGY_BALANCE.exec(text) ?? [];
  const isDecrease = balanceName === 'deficit' || DECREASE.test(text);
  if (!kcal || !(balanceName || isDecrease || INCREASE.test(text))) return undefined;

  const { unit, today, goal } = context;
  const effect = `${formatKcal(kcal)} a day makes a difference of about **${formatWeight(toKgPerWeek(kcal), unit, 2)} a week**.`;
  const { basis, scenarios } = await context.getForecastDetail();
  if (!basis)
    return `${effect} Until you have a forecast, keep to your ${formatKcal(today.target.kcal)} target.`;

  const baselineKcal = balanceName ? basis.tdeeKcal : basis.recentIntakeKcal;
  const intakeKcal = baselineKcal + (isDecrease ? -kcal : kcal);
  const scenario = scenarios.find(
    (candidate) => Math.abs(candidate.intakeKcal - intakeKcal) <= MAX_SCENARIO_DISTANCE_KCAL,
  );
  if (!scenario) {
    return `That's a bigger change than I can recommend. Keep close to your **${formatKcal(today.target.kcal)}** target, and talk to a doctor or another clinician before going further.`;
  }
  return joinSentences(
    effect,
    `You'd eat about ${formatKcal(intakeKcal)}, with your trend ${formatPace(scenario.trendKgPerWeek, unit)}.`,
    scenario.goalDate &&
      scenario.status !== 'reached' &&
      `That reaches ${formatWeight(goal.targetWeightKg, unit)} around **${formatDate(scenario.goalDate, today.date)}**.`,
  );
}
