import * as healthConnect from 'react-native-health-connect';
import { createHealthConnectAdapter } from './healthConnect.adapter';

jest.mock('react-native-health-connect');

const client = jest.mocked(healthConnect);
const health = createHealthConnectAdapter();

const RANGE = { start: new Date('2027-01-01T00:00:00Z'), end: new Date('2027-01-07T00:00:00Z') };
const EMPTY_CHANGES = {
  upsertionChanges: [],
  deletionChanges: [],
  nextChangesToken: 'next',
  hasMore: false,
  changesTokenExpired: false,
};

function buildMetadata(id) {
  return {
    id,
    clientRecordId: null,
    clientRecordVersion: 0,
    dataOrigin: 'com.fitbit.FitbitMobile',
    lastModifiedTime: '2027-01-05T08:00:00.123Z',
    device: null,
    recordingMethod: 2,
  };
}

function buildWeightRecord(id) {
  return {
    time: '2027-01-05T06:02:00Z',
    zoneOffset: { id: '+01:00', totalSeconds: 3600 },
    weight: { inGrams: 85_456.8025, inKilograms: 85.4568025, inPounds: 188.4 },
    metadata: buildMetadata(id),
  };
}

function buildExerciseRecord(exerciseType) {
  return {
    startTime: '2027-01-05T06:00:00Z',
    startZoneOffset: null,
    endTime: '2027-01-05T06:30:00Z',
    endZoneOffset: null,
    notes: null,
    title: null,
    exerciseType,
    laps: [],
    segments: [],
    metadata: buildMetadata('E1'),
  };
}

beforeEach(() => {
  client.requestPermission.mockClear();
  client.getSdkStatus.mockResolvedValue(3);
  client.getGrantedPermissions.mockResolvedValue([]);
});

describe('availability and permission', () => {
  it.each([
    [1, 'unsupported'],
    [2, 'install_required'],
    [3, 'available'],
  ])('maps SDK status %i to %s', async (sdkStatus, expectedAvailability) => {
    client.getSdkStatus.mockResolvedValue(sdkStatus);

    expect(await health.getAvailability()).toBe(expectedAvailability);
  });

  it('reads the status without prompting', async () => {
    expect(await health.permission.getStatus()).toBe('undetermined');
    expect(client.requestPermission).not.toHaveBeenCalled();
  });

  it('is denied when the member grants no record type', async () => {
    expect(await health.permission.request()).toBe('denied');
  });

  it('lists only the record types of a partial grant', async () => {
    client.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType: 'Steps' }]);

    expect(await health.getReadableRecordTypes()).toEqual(['steps']);
  });
});

describe('readRecords', () => {
  it('reads a 188.4 lb record as 85.46 kg', async () => {
    client.readRecords.mockResolvedValue({ records: [buildWeightRecord('W1')], pageToken: null });

    const { weighIns } = await health.readRecords('weighIns', RANGE);

    expect(weighIns).toMatchObject([
      { externalId: 'W1', weightKg: expect.closeTo(85.46), sourceId: 'com.fitbit.FitbitMobile' },
    ]);
  });

  it('follows page tokens until one is empty', async () => {
    client.readRecords.mockImplementation(async (_recordType, { pageToken }) =>
      pageToken === 'second'
        ? { records: [buildWeightRecord('W2')], pageToken: '' }
        : { records: [buildWeightRecord('W1')], pageToken: 'second' },
    );

    const { weighIns } = await health.readRecords('weighIns', RANGE);

    expect(weighIns.map(({ externalId }) => externalId)).toEqual(['W1', 'W2']);
  });

  it.each([
    [56, 'RUNNING'],
    [57, 'RUNNING_TREADMILL'],
    [999, 'OTHER_WORKOUT'],
  ])('reads exercise type %i as %s', async (exerciseType, type) => {
    client.readRecords.mockResolvedValue({ records: [buildExerciseRecord(exerciseType)] });

    const { workouts } = await health.readRecords('workouts', RANGE);

    expect(workouts).toMatchObject([{ type, durationMin: 30 }]);
  });

  it("reads the platform's step total, and omits days without steps", async () => {
    client.aggregateGroupByPeriod.mockResolvedValue([
      {
        result: { COUNT_TOTAL: 5014, dataOrigins: ['android', 'com.fitbit.FitbitMobile'] },
        startTime: '2027-01-05T00:00',
        endTime: '2027-01-06T00:00',
      },
      {
        result: { COUNT_TOTAL: 0, dataOrigins: [] },
        startTime: '2027-01-06T00:00',
        endTime: '2027-01-07T00:00',
      },
    ]);

    const { steps } = await health.readRecords('steps', RANGE);

    expect(steps).toMatchObject([{ date: '2027-01-05', count: 5014 }]);
  });

  it.each([
    ['PERMISSION_ERROR', 'Caller requires READ_WEIGHT', 'permission_denied'],
    ['UNDERLYING_ERROR', 'API call quota exceeded', 'rate_limited'],
    ['IO_EXCEPTION', 'Disk error', 'read_failed'],
  ])('translates %s (%s) to %s', async (nativeCode, message, code) => {
    client.readRecords.mockRejectedValue(Object.assign(new Error(message), { code: nativeCode }));

    await expect(health.readRecords('weighIns', RANGE)).rejects.toMatchObject({ code });
  });
});

describe('changeFeed', () => {
  it('reads upsertions, deletions and the next token', async () => {
    client.getChanges.mockResolvedValue({
      ...EMPTY_CHANGES,
      upsertionChanges: [{ record: { ...buildWeightRecord('W2'), recordType: 'Weight' } }],
      deletionChanges: [{ recordId: 'W1' }],
    });

    expect(await health.changeFeed.readChanges('token')).toMatchObject({
      records: { weighIns: [{ externalId: 'W2' }], deletedExternalIds: ['W1'] },
      nextToken: 'next',
    });
  });

  it('returns null for an expired token', async () => {
    client.getChanges.mockResolvedValue({ ...EMPTY_CHANGES, changesTokenExpired: true });

    expect(await health.changeFeed.readChanges('token')).toBeNull();
  });
});
