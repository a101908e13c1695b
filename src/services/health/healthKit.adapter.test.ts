import { NativeModules } from 'react-native';

// The library reads its native module at import. Its own JavaScript, with the patch, runs here.
const nativeModule = {
  isAvailable: jest.fn(),
  getAuthStatus: jest.fn(),
  initHealthKit: jest.fn(),
  getWeightSamples: jest.fn(),
  getSamples: jest.fn(),
  getDailyStepCountSamples: jest.fn(),
};
NativeModules.AppleHealthKit = Object.create(nativeModule);
const health = require('./healthKit.adapter').createHealthKitAdapter();

const RANGE = { start: new Date('2027-01-01T00:00:00Z'), end: new Date('2027-01-07T00:00:00Z') };

function setResult(method, result) {
  method.mockImplementation((...args) => args.at(-1)(null, result));
}

function buildWorkoutSample(overrides = {}) {
  return {
    activityId: 37,
    id: 'A1',
    activityName: 'Running',
    calories: 312.4,
    tracked: true,
    metadata: { HKIndoorWorkout: 0, HKTimeZone: 'Europe/Berlin' },
    sourceName: 'Strava',
    sourceId: 'com.strava.stravaride',
    device: 'iPhone16,1',
    distance: 3.1,
    start: '2027-01-05T07:00:00.000+0100',
    end: '2027-01-05T07:30:00.000+0100',
    ...overrides,
  };
}

function buildStepBucket(startDate, value, quantitiesBySource) {
  const metadata = Object.entries(quantitiesBySource).map(([sourceName, quantity]) => ({
    sourceId: `com.apple.health.${sourceName}`,
    sourceName,
    quantity,
  }));
  return { value, startDate, endDate: startDate, metadata };
}

beforeEach(() => {
  Object.values(nativeModule).forEach((method) => method.mockReset());
  setResult(nativeModule.isAvailable, true);
});

describe('permission', () => {
  it('reads the status without prompting', async () => {
    setResult(nativeModule.getAuthStatus, { permissions: { read: [0, 0, 0], write: [] } });

    expect(await health.permission.getStatus()).toBe('undetermined');
    expect(nativeModule.initHealthKit).not.toHaveBeenCalled();
  });

  it('is granted once the prompt has been answered', async () => {
    setResult(nativeModule.initHealthKit, true);

    expect(await health.permission.request()).toBe('granted');
  });

  it('is blocked on a device without HealthKit', async () => {
    setResult(nativeModule.isAvailable, false);

    expect(await health.permission.request()).toBe('blocked');
  });
});

describe('readRecords', () => {
  it('reads a 188.4 lb sample as 85.46 kg', async () => {
    nativeModule.getWeightSamples.mockImplementation(({ unit }, callback) =>
      callback(null, [
        {
          value: unit === 'gram' ? 188.4 * 453.59237 : 188.4,
          id: 'W1',
          sourceName: 'Withings',
          sourceId: 'com.withings.wiScaleNG',
          startDate: '2027-01-05T07:02:00.000+0100',
          endDate: '2027-01-05T07:02:00.000+0100',
        },
      ]),
    );

    const { weighIns } = await health.readRecords('weighIns', RANGE);

    expect(weighIns).toMatchObject([
      { externalId: 'W1', weightKg: expect.closeTo(85.46), takenAt: '2027-01-05T06:02:00.000Z' },
    ]);
  });

  it('reads a workout with its duration, energy and zone', async () => {
    setResult(nativeModule.getSamples, [buildWorkoutSample()]);

    const { workouts } = await health.readRecords('workouts', RANGE);

    expect(workouts).toMatchObject([
      { type: 'Running', isIndoor: false, durationMin: 30, kcal: 312.4, timeZone: 'Europe/Berlin' },
    ]);
  });

  it('marks a treadmill run as indoor', async () => {
    setResult(nativeModule.getSamples, [buildWorkoutSample({ metadata: { HKIndoorWorkout: 1 } })]);

    expect((await health.readRecords('workouts', RANGE)).workouts).toMatchObject([
      { isIndoor: true },
    ]);
  });

  it('reads a workout that has no metadata or energy', async () => {
    setResult(nativeModule.getSamples, [buildWorkoutSample({ metadata: null, calories: 0 })]);

    expect((await health.readRecords('workouts', RANGE)).workouts).toMatchObject([{ kcal: null }]);
  });

  it("sums the platform's step totals by local date, not the sources", async () => {
    setResult(nativeModule.getDailyStepCountSamples, [
      buildStepBucket('2027-01-05T23:00:00.000+0100', 3013.6, { phone: 2900, watch: 3000 }),
      buildStepBucket('2027-01-05T00:00:00.000+0100', 2000.4, { phone: 1900, watch: 2000 }),
    ]);

    const { steps } = await health.readRecords('steps', RANGE);

    expect(steps).toMatchObject([{ date: '2027-01-05', count: 5014 }]);
  });

  it('rejects with read_failed while the phone is locked', async () => {
    nativeModule.getWeightSamples.mockImplementation((_options, callback) =>
      callback({ code: 'ECOM.APPLE.HEALTHKIT6', message: 'Protected health data is inaccessible' }),
    );

    await expect(health.readRecords('weighIns', RANGE)).rejects.toMatchObject({
      code: 'read_failed',
    });
  });
});
