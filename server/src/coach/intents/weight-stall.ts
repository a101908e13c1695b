import type { Forecast } from '../../forecast/forecast.dto.js';
import type { CoachContext } from '../coach-context.js';
import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import type { Utterance } from '../language/parse-utterance.js';
import { describeNextStep } from '../wording/describe-next-step.js';
import {
  formatChange,
  formatKcal,
  formatPace,
  isSteady,
  joinParagraphs,
  joinSentences,
} from '../wording/format-values.js';
import { describeRecentIntake } from './past-intake.js';
import { NO_FORECAST_ANSWER } from './progress.js';

const WEIGHT_STALL = createPhrasePattern(
  'plateau\\w*|stall\\w*|stuck|so slow(ly)?|stagna\\w+|flat ?lined|standstill|level+ed off|(no|seeing any) (weight )?(progress|change|results|loss|movement)|hovering|(going|getting) nowhere',
  '(not|isnt|arent|hasnt|havent|wont|cant|doesnt|didnt|dont(?! want| like)|stop|stopped) (\\w+ ){0,3}(los[et]|losing|gain|gaining|gained|mov\\w+|budg(e|ed|ing)|drop\\w*|chang(ed|ing)|(go|going|gone|coming) (down|off)|working|progress|results)',
  '(weight|scale|progress|loss|trend) (\\w+ ){0,3}(same|flat|slow\\w*|stopped)|same weight|weigh the same',
  'losing (\\w+ ){0,2}slow\\w*|why (am i|do i keep) gaining|nothing (is )?(happen|chang|work|mov)\\w+',
);

const STALL_SUBJECT = createPhrasePattern(
  'i|im|ive|it|nothing|weight|scales?|progress|trend|loss|losing|numbers?|plateau\\w*|stall\\w*|^stuck',
);

function describeCause(forecast: Forecast, { goal, insight, unit }: CoachContext): string {
  const { trendKgPerWeek, tdeeKcal, isProvisional } = forecast;
  const pace = formatPace(trendKgPerWeek, unit);
  const expenditure = `the ${formatKcal(tdeeKcal)} you burn a day`;
  if (isProvisional) {
    return `It's too early to tell: water can hide real change for a week or two. So far your trend is **${pace}**.`;
  }
  if (insight?.code === 'resumed_weigh_ins') {
    return `It's too early to tell: your trend still reflects your ${insight.gapDays} days between weigh-ins.`;
  }
  if (insight?.code === 'uneven_progress') {
    return `You're still moving: your trend is **${formatChange(insight.changeKg, unit)} in ${insight.dayCount} days**. Your pace has been uneven in recent weeks, so your forecast is still cautious.`;
  }
  if (insight?.code === 'plateau' || isSteady(trendKgPerWeek)) {
    return `Your trend has been **about flat**, which means you're eating close to ${expenditure}.`;
  }
  if (insight?.code === 'pace_slowing' || insight?.code === 'pace_reversing') {
    return `Your pace has changed: over the last ${insight.dayCount} days your weight has been **${formatPace(insight.recentKgPerWeek, unit)}**, after ${formatPace(insight.earlierKgPerWeek, unit)} before.`;
  }
  const isTowardGoal = trendKgPerWeek * (goal.targetWeightKg - forecast.trendKg) > 0;
  return isTowardGoal
    ? `You're still moving: your trend is **${pace}**. Water can hide that on the scale for a week or two.`
    : `Your trend is **${pace}**, which means you're eating ${trendKgPerWeek > 0 ? 'more' : 'less'} than ${expenditure}.`;
}

/** "Why am I not losing weight?", "have I hit a plateau". */
export async function answerWeightStall(
  { text }: Utterance,
  context: CoachContext,
): Promise<string | undefined> {
  if (!WEIGHT_STALL.test(text) || !STALL_SUBJECT.test(text)) return undefined;
  const { forecast } = context;
  if (!forecast || forecast.needsAnotherDay) {
    return `Water can hide real change for a week or two. ${NO_FORECAST_ANSWER}`;
  }
  return joinParagraphs(
    describeCause(forecast, context),
    joinSentences(await describeRecentIntake(['kcal'], context), describeNextStep(context)),
  );
}
