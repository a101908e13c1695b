import type { BehindScheduleInsight, Insight, WeightUnit } from '@/api/generated/client.schemas';
import type { LocalDate } from '@/lib/dates';
import { formatDate } from '@/lib/formatDate';
import { formatKcal, formatWeight } from '@/lib/formatNumber';
import { i18n } from '@/locales/i18n';
import { formatOffset, formatPace } from './formatFigures';

interface InsightDescription {
  title: string;
  evidence: string;
  nextStep: string;
}

const t = i18n.getFixedT(null, null, 'insights');

function describeAdjustment({ adjustmentKcal }: { adjustmentKcal: number }): string {
  if (adjustmentKcal === 0) return t('advice.none');
  return t(adjustmentKcal < 0 ? 'advice.less' : 'advice.more', {
    kcal: formatKcal(Math.abs(adjustmentKcal)),
  });
}

function describeCatchUp(insight: BehindScheduleInsight, today: LocalDate): string {
  const advice = describeAdjustment(insight);
  if (insight.restoresTargetDate) return t('behind_schedule.restores', { advice });
  if (!insight.achievableDate) return advice;
  return t('behind_schedule.achievable', {
    advice,
    date: formatDate(insight.achievableDate, today),
  });
}

export function describeInsight(
  insight: Insight,
  unit: WeightUnit,
  today: LocalDate,
): InsightDescription {
  switch (insight.code) {
    case 'rapid_loss':
      return {
        title: t('rapid_loss.title'),
        evidence: t('rapid_loss.evidence', {
          percent: insight.percentPerWeek.toFixed(1),
          count: insight.dayCount,
        }),
        nextStep: describeAdjustment(insight),
      };
    case 'intake_above_target':
    case 'intake_below_target':
    case 'intake_above_usual':
    case 'intake_below_usual':
      return {
        title: t(`intake.${insight.code}`),
        evidence: t('intake.evidence', {
          average: formatKcal(insight.averageKcal),
          reference: formatKcal(insight.referenceKcal),
          count: insight.dayCount,
        }),
        nextStep: describeAdjustment(insight),
      };
    case 'stale_weigh_ins':
      return {
        title: t('stale_weigh_ins.title', { count: insight.dayCount }),
        evidence: t('stale_weigh_ins.evidence'),
        nextStep: t('stale_weigh_ins.nextStep'),
      };
    case 'resumed_weigh_ins':
      return {
        title: t('resumed_weigh_ins.title'),
        evidence: t('resumed_weigh_ins.evidence', { count: insight.gapDays }),
        nextStep: t('resumed_weigh_ins.nextStep'),
      };
    case 'water_spike':
      return {
        title: t('water_spike.title'),
        evidence: t('water_spike.evidence', {
          rise: formatWeight(insight.riseKg, unit),
          trendChange: formatWeight(Math.abs(insight.trendChangeKg), unit),
        }),
        nextStep: t('water_spike.nextStep'),
      };
    case 'pace_slowing':
    case 'pace_reversing':
      return {
        title: t(`pace.${insight.code}`),
        evidence: t('pace.evidence', {
          earlier: formatPace(insight.earlierKgPerWeek, unit),
          recent: formatPace(insight.recentKgPerWeek, unit),
          count: insight.dayCount,
        }),
        nextStep: describeAdjustment(insight),
      };
    case 'plateau':
      return {
        title: t('plateau.title'),
        evidence: t('plateau.evidence', {
          weight: formatWeight(insight.trendKg, unit),
          count: insight.dayCount,
        }),
        nextStep: describeAdjustment(insight),
      };
    case 'leaving_range':
      return {
        title: t('leaving_range.title'),
        evidence: t('leaving_range.evidence'),
        nextStep: describeAdjustment(insight),
      };
    case 'outside_range':
      return {
        title: t('outside_range.title'),
        evidence: t('outside_range.evidence', {
          offset: formatOffset(insight.offsetKg, unit),
          pace: formatPace(insight.kgPerWeek, unit),
        }),
        nextStep: describeAdjustment(insight),
      };
    case 'behind_schedule': {
      const date = formatDate(insight.targetDate, today);
      return {
        title: t('behind_schedule.title'),
        evidence:
          insight.delayDays === null
            ? t('behind_schedule.evidenceWithoutDate', { date })
            : t('behind_schedule.evidence', { date, count: insight.delayDays }),
        nextStep: describeCatchUp(insight, today),
      };
    }
    case 'not_on_track':
      return {
        title: t('not_on_track.title'),
        evidence: t('not_on_track.evidence', { pace: formatPace(insight.kgPerWeek, unit) }),
        nextStep: describeAdjustment(insight),
      };
    case 'weekend_pattern':
      return {
        title: t('weekend_pattern.title', { difference: formatKcal(insight.differenceKcal) }),
        evidence: t('weekend_pattern.evidence', {
          weekend: formatKcal(insight.weekendKcal),
          weekday: formatKcal(insight.weekdayKcal),
        }),
        nextStep: t('weekend_pattern.nextStep'),
      };
    case 'steady_progress':
    case 'uneven_progress': {
      const change = t(insight.changeKg < 0 ? 'change.down' : 'change.up', {
        weight: formatWeight(Math.abs(insight.changeKg), unit),
      });
      return {
        title: t(`${insight.code}.title`, { change, count: insight.dayCount }),
        evidence: t(`${insight.code}.evidence`),
        nextStep: t(`${insight.code}.nextStep`),
      };
    }
    case 'holding_steady':
      return {
        title: t('holding_steady.title', { count: insight.dayCount }),
        evidence: t('holding_steady.evidence'),
        nextStep: t('holding_steady.nextStep'),
      };
  }
}
