import { roundToMultiple } from '../../forecast/engine/numbers.js';
import type { Forecast } from '../../forecast/forecast.dto.js';
import type { CoachContext } from '../coach-context.js';
import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import type { Utterance } from '../language/parse-utterance.js';
import { describeNextStep } from '../wording/describe-next-step.js';
import {
  computeDisplayedChangeKg,
  formatChange,
  formatDate,
  formatPace,
  formatWeight,
  joinParagraphs,
  joinSentences,
} from '../wording/format-values.js';

const PROGRESS = createPhrasePattern(
  'progress\\w*|(on|off) (track|course|schedule|pace|target)|(i|im) (\\w+ )?(behind|ahead)|goals?|target (weight|date)',
  '(?<!weather )forecast|trend\\w*|projection|predict\\w+|many more (days|weeks|months)|pace|my (rate|results)|chances?|odds|probability|how likely',
  'how (am i|im|i am|have i been) (doing|getting on)|how is it (going|looking)|how have i done|am i doing|where (am i|do i stand)|is (it|this|my \\w+) working',
  '(have|did|am|will|should|do) i (\\w+ )?(lost|lose|losing|gain|gained|gaining|weigh|succeed)|(ive|im) (lost|losing|gained)',
  'to (go|lose)$|lose (weight|faster|more)|how (far|close) (am|have|to)|much longer',
  '(reach|hit|make|get to) my target|get there|make it|be done|i finish|eta|status|^(any )?update',
  'how long (until|till|til|before) (i|im)|how long will (it|this) take|(days|weeks|months|time) (is |are )?(left|to go)',
  '(hit|reach|get (down )?to|be|weigh) \\d+(\\.\\d)? (kg|lb)|(hit|reach) \\d+',
);

const OWN_WEIGHT =
  /^(?=.*\b(i|im|ive|my|me)\b).*\b(weight?|kg|lb|loss|scale|deadline|target|summary|overview|results)\b/;

export const NO_FORECAST_ANSWER =
  'I need weigh-ins from at least two days to see where your weight is heading. Add another weigh-in and ask me again.';

export function isAboutProgress(text: string): boolean {
  return PROGRESS.test(text) || OWN_WEIGHT.test(text);
}

function describeOutlook({ status, goalDate, trendKg }: Forecast, context: CoachContext): string {
  const { goal, unit, today } = context;
  const target = formatWeight(goal.targetWeightKg, unit);
  const distance = formatWeight(computeDisplayedChangeKg(trendKg, goal.targetWeightKg, unit), unit);
  if (status === 'reached') return `You've **reached your goal** of ${target}. Well done!`;
  if (status === 'in_range') return `You're **within your range** around ${target}.`;
  if (status === 'out_of_range') {
    return `You're **${distance} ${trendKg > goal.targetWeightKg ? 'above' : 'below'}** the ${target} you want to keep.`;
  }
  if (!goalDate) {
    return `You have ${distance} to go to ${target}. At this pace you're **not on track** yet, so there's no goal date.`;
  }
  const arrival = `you reach ${target} around **${formatDate(goalDate, today.date)}**, with ${distance} to go.`;
  return status === 'behind_schedule' && goal.targetDate
    ? `At this pace ${arrival} That's after your target date of ${formatDate(goal.targetDate, today.date)}.`
    : `You're on track: at this pace ${arrival}`;
}

function formatProbability(probability: number): string {
  if (probability < 0.05) return 'under 5%';
  return probability > 0.95 ? 'over 95%' : `about ${roundToMultiple(probability * 100, 5)}%`;
}

function describeChance(forecast: Forecast, { goal, today }: CoachContext): string {
  const outcome = goal.type === 'maintain' ? 'being in range on' : 'getting there by';
  return `Your chance of ${outcome} ${formatDate(forecast.probabilityHorizon.date, today.date)} is ${formatProbability(forecast.successProbability)}.`;
}

/** "When will I reach my goal?", "how am I doing". */
export function answerProgress({ text }: Utterance, context: CoachContext): string | undefined {
  if (!isAboutProgress(text)) return undefined;
  const { forecast, goal, unit } = context;
  if (!forecast || forecast.needsAnotherDay) {
    return `Your goal is **${formatWeight(goal.targetWeightKg, unit)}**. ${NO_FORECAST_ANSWER}`;
  }
  const changeKg = computeDisplayedChangeKg(goal.startWeightKg, forecast.trendKg, unit);
  const outlook = joinSentences(
    describeOutlook(forecast, context),
    forecast.status !== 'reached' && describeChance(forecast, context),
    forecast.isProvisional && "It's an early estimate until you have two weeks of weigh-ins.",
  );
  const trend = joinSentences(
    `Your trend is **${formatWeight(forecast.trendKg, unit)}** and ${formatPace(forecast.trendKgPerWeek, unit)}.`,
    changeKg !== 0 && `You're ${formatChange(changeKg, unit)} since you set this goal.`,
  );
  const asksForTrend =
    /\b(lost|losing|gained|gaining|weigh|trend|pace|rate|current)\b/.test(text) &&
    !/\b(when|goal)\b/.test(text);
  const paragraphs = asksForTrend ? [trend, outlook] : [outlook, trend];
  return joinParagraphs(...paragraphs, describeNextStep(context));
}
