import { randomUUID } from 'node:crypto';

/** The phone's time in every test, a Wednesday. Its zone is UTC. */
export const TEST_TIME = '2027-01-06T12:00:00.000Z';
export const TODAY = '2027-01-06';

export function buildTokens({ accountId = 'account-1', expiresAt = '2030-01-01T00:00:00Z' } = {}) {
  const claims = { sub: accountId, exp: Date.parse(expiresAt) / 1000, jti: randomUUID() };
  return {
    accessToken: `header.${btoa(JSON.stringify(claims))}.signature`,
    refreshToken: randomUUID(),
  };
}

export function buildUser(overrides = {}) {
  return {
    id: 'user-1',
    authId: 'account-1',
    username: 'trail_runner',
    email: 'member@example.com',
    phone: null,
    sex: 'f',
    birthDate: '1990-05-20',
    heightCm: 170,
    unit: 'kg',
    activity: 'moderate',
    plan: 'pro',
    timeZone: 'UTC',
    allowanceKcal: 0,
    allowanceWeekdays: [6, 7],
    hasModelConsent: false,
    createdAt: '2026-10-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildWeighIn(overrides = {}) {
  return {
    id: randomUUID(),
    weightKg: 81.4,
    takenAt: '2027-01-06T07:00:00.000Z',
    timeZone: 'UTC',
    localDate: TODAY,
    source: 'manual',
    status: 'accepted',
    externalId: null,
    sourceApp: null,
    ...overrides,
  };
}

export function buildGoal(overrides = {}) {
  return {
    id: 'goal-1',
    type: 'lose',
    startWeightKg: 86,
    targetWeightKg: 78,
    targetDate: null,
    status: 'active',
    reachedDate: null,
    createdAt: '2026-10-01T00:00:00.000Z',
    isPaceCapped: false,
    isAtIntakeFloor: false,
    plannedDate: '2027-03-14',
    isCelebrationDue: false,
    hasTargetDatePassed: false,
    toleranceKg: 0,
    ...overrides,
  };
}

export function buildForecast(overrides = {}) {
  return {
    status: 'on_track',
    stage: 'building_momentum',
    isProvisional: false,
    needsAnotherDay: false,
    tdeeKcal: 2540,
    trendKg: 81.9,
    trendKgPerWeek: -0.45,
    goalDate: '2027-03-11',
    successProbability: 0.71,
    probabilityHorizon: { type: 'one_year', date: '2028-01-06' },
    computedAt: '2027-01-06T07:01:00.000Z',
    adherence: 0.76,
    history: [
      { date: '2027-01-05', trendKg: 82, weightKg: 81.7 },
      { date: TODAY, trendKg: 81.9, weightKg: 81.4 },
    ],
    points: [
      { date: TODAY, kg: 81.9, lowKg: 81, highKg: 82.8 },
      { date: '2027-03-31', kg: 76.6, lowKg: 73, highKg: 80.2 },
    ],
    ...overrides,
  };
}

/** The quota of a free account. */
export function buildQuota(overrides = {}) {
  return {
    weekStart: '2027-01-04',
    used: 0,
    limit: 3,
    resetsAt: '2027-01-11T00:00:00.000Z',
    chargedLogIds: [],
    ...overrides,
  };
}

/** Home of a Pro member who is on track to lose weight. */
export function buildHome(overrides = {}) {
  return {
    user: buildUser(),
    capabilities: { hasTelephony: true, hasLanguageModel: true },
    goal: buildGoal(),
    forecast: buildForecast(),
    trendKg: 81.9,
    insight: null,
    adherence: { score: 0.76, loggedDayCount: 6, judgedDayCount: 6, onTargetDayCount: 4 },
    today: {
      date: TODAY,
      eaten: { kcal: 1310, proteinG: 84, carbsG: 140, fatG: 46 },
      target: { kcal: 2050, proteinG: 130, carbsG: 225, fatG: 70 },
      mealCount: 2,
      isComplete: false,
      completenessOverride: null,
      weightKg: 81.4,
      trendKg: 81.9,
    },
    quota: buildQuota({ limit: null }),
    latestWeighIn: buildWeighIn(),
    expectedRange: { lowKg: 79.9, highKg: 83.9 },
    draftMeals: [],
    pendingReviewCount: 0,
    ...overrides,
  };
}
