import type { CoachContext } from '../coach-context.js';
import { formatKcal } from './format-values.js';

/** Returns the action that follows from the member's most important insight, if there is one. */
export function describeNextStep({ insight }: CoachContext): string | undefined {
  if (insight?.code === 'stale_weigh_ins') {
    return `Your last weigh-in was ${insight.dayCount} days ago, so a new one would bring this up to date.`;
  }
  if (insight?.code === 'resumed_weigh_ins' || insight?.code === 'uneven_progress') {
    return 'Keep to your routine and weigh in often, and your forecast will find your pace.';
  }
  if (insight?.code === 'weekend_pattern') {
    return `Your weekends run about ${formatKcal(insight.differenceKcal)} a day higher. A weekend allowance in Settings plans for that.`;
  }
  if (!insight || !('adjustmentKcal' in insight) || insight.adjustmentKcal === 0) return undefined;
  const { adjustmentKcal } = insight;
  return `A good next step is about **${formatKcal(Math.abs(adjustmentKcal))} ${adjustmentKcal < 0 ? 'less' : 'more'}** a day.`;
}
