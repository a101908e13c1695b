import type { GoalTerms } from '../../src/forecast/engine/forecast-input.js';
import type { UserRow } from '../../src/users/users.table.js';

export interface SeedAccount {
  email: string;
  profile: Pick<
    UserRow,
    'username' | 'sex' | 'birthDate' | 'heightCm' | 'unit' | 'activity' | 'plan'
  >;
  goal: GoalTerms;
  /** How many days before the first seeding the member set the goal. */
  membershipDays: number;
}

export interface Persona extends SeedAccount {
  description: string;
  kgPerWeek: number;
  /** The ISO weekdays on which the member usually weighs in. */
  weighInWeekdays: number[];
  /** The share of days on which the member logs meals. */
  loggingShare: number;
  /** How many of a day's meals the member logs. */
  loggedMealCount: number;
  weekdayKcal: number;
  weekendKcal: number;
  hasFitnessData: boolean;
}

export const PERSONAS: Persona[] = [
  {
    email: 'pro@example.com',
    description: 'Pro, losing weight',
    profile: {
      username: 'pro_member',
      sex: 'm',
      birthDate: '1988-04-12',
      heightCm: 178,
      unit: 'kg',
      activity: 'moderate',
      plan: 'pro',
    },
    goal: { type: 'lose', startWeightKg: 89, targetWeightKg: 78, targetDate: null },
    membershipDays: 119,
    kgPerWeek: -0.45,
    weighInWeekdays: [1, 2, 3, 4, 5, 6, 7],
    loggingShare: 0.9,
    loggedMealCount: 4,
    weekdayKcal: 1930,
    weekendKcal: 2350,
    hasFitnessData: true,
  },
  {
    email: 'free@example.com',
    description: 'free plan, in lb',
    profile: {
      username: 'free_member',
      sex: 'f',
      birthDate: '1994-09-03',
      heightCm: 167.64,
      unit: 'lb',
      activity: 'low',
      plan: 'free',
    },
    goal: { type: 'lose', startWeightKg: 78.018, targetWeightKg: 70.307, targetDate: null },
    membershipDays: 56,
    kgPerWeek: -0.35,
    weighInWeekdays: [1, 4],
    loggingShare: 0.1,
    loggedMealCount: 1,
    weekdayKcal: 1600,
    weekendKcal: 1700,
    hasFitnessData: false,
  },
  {
    email: 'maintain@example.com',
    description: 'Pro, maintaining',
    profile: {
      username: 'steady_member',
      sex: 'f',
      birthDate: '1979-01-27',
      heightCm: 170,
      unit: 'kg',
      activity: 'moderate',
      plan: 'pro',
    },
    goal: { type: 'maintain', startWeightKg: 64, targetWeightKg: 64, targetDate: null },
    membershipDays: 98,
    kgPerWeek: 0,
    weighInWeekdays: [1, 2, 3, 5, 6],
    loggingShare: 0.7,
    loggedMealCount: 4,
    weekdayKcal: 2000,
    weekendKcal: 2100,
    hasFitnessData: false,
  },
];
