import { buildPlace, offsetNorth } from '../../../test/support/restaurantBuilders';
import { evaluateDwell, INITIAL_DWELL_STATE } from './evaluateDwell';

const START_MS = Date.parse('2027-01-06T12:00:00Z');
const DINER = buildPlace({ id: 'diner' });
const NEIGHBOR = buildPlace({ id: 'neighbor', ...offsetNorth(30) });

function buildFix(minute, northM, overrides = {}) {
  const timestampMs = START_MS + minute * 60_000;
  return { ...offsetNorth(northM), timestampMs, accuracyM: 10, speedMps: 0, ...overrides };
}

/** Returns one fix a minute, from firstMinute to lastMinute inclusive. */
function buildStay(firstMinute, lastMinute, northM, overrides = {}) {
  const length = lastMinute - firstMinute + 1;
  return Array.from({ length }, (_, index) => buildFix(firstMinute + index, northM, overrides));
}

/** The state passes through JSON between fixes, as it does across restarts. */
function listAlertIds(fixes, { places = [DINER], mutedPlaceIds = [] } = {}) {
  let state = INITIAL_DWELL_STATE;
  return fixes.flatMap((fix) => {
    const localDate = new Date(fix.timestampMs).toISOString().slice(0, 10);
    const result = evaluateDwell(state, fix, { places, mutedPlaceIds, localDate });
    state = JSON.parse(JSON.stringify(result.state));
    return result.alertPlace ? [result.alertPlace.id] : [];
  });
}

describe('evaluateDwell with one place', () => {
  it.each([
    ['exactly 3 minutes', buildStay(0, 3, 0)],
    ['a stay 49 m away', buildStay(0, 3, 49)],
    ['a stay of an hour', buildStay(0, 60, 0)],
    ['a stay that passes midnight', buildStay(710, 730, 0)],
    ['two fixes 20 minutes apart', [buildFix(0, 0), buildFix(20, 0)]],
    ['two stays on one day', [...buildStay(0, 4, 0), buildFix(10, 900), ...buildStay(60, 64, 0)]],
    [
      'a stay with one inaccurate outlier',
      [buildFix(0, 0), buildFix(1, 120, { accuracyM: 200 }), buildFix(3, 0)],
    ],
  ])('alerts once for %s', (_name, fixes) => {
    expect(listAlertIds(fixes)).toEqual(['diner']);
  });

  it.each([
    ['a stay of just under 3 minutes', [buildFix(0, 0), buildFix(2.99, 0)]],
    ['a stay 51 m away', buildStay(0, 10, 51)],
    ['walking past', [-160, -80, 0, 80, 160].map((northM, minute) => buildFix(minute, northM))],
    ['driving past twice', [buildFix(0, 20, { speedMps: 12 }), buildFix(9, 20, { speedMps: 12 })]],
    ['two short stays', [...buildStay(0, 2, 0), buildFix(3, 70), ...buildStay(4, 6, 0)]],
    ['inaccurate fixes', buildStay(0, 10, 0, { accuracyM: 51 })],
    ['fixes of unknown accuracy', buildStay(0, 10, 0, { accuracyM: null })],
    ['two fixes 31 minutes apart', [buildFix(0, 0), buildFix(31, 0)]],
    ['one fix delivered repeatedly', Array(10).fill(buildFix(0, 0))],
    [
      'an absence that only an inaccurate fix shows',
      [buildFix(0, 0), buildFix(5, 3000, { accuracyM: 200 }), buildFix(10, 0)],
    ],
  ])('does not alert for %s', (_name, fixes) => {
    expect(listAlertIds(fixes)).toEqual([]);
  });

  it('alerts again on the next day', () => {
    const fixes = [...buildStay(0, 4, 0), ...buildStay(1440, 1444, 0)];

    expect(listAlertIds(fixes)).toEqual(['diner', 'diner']);
  });
});

describe('evaluateDwell with a neighbor', () => {
  const places = [DINER, NEIGHBOR];

  it('alerts for the nearest place only', () => {
    expect(listAlertIds(buildStay(0, 10, 20), { places })).toEqual(['neighbor']);
  });

  it('does not alert for the neighbor during the same visit', () => {
    const fixes = [...buildStay(0, 4, 5), ...buildStay(50, 60, 25)];

    expect(listAlertIds(fixes, { places })).toEqual(['diner']);
  });

  it('alerts for the neighbor on a later visit', () => {
    const fixes = [...buildStay(0, 4, 5), buildFix(30, 500), ...buildStay(50, 60, 25)];

    expect(listAlertIds(fixes, { places })).toEqual(['diner', 'neighbor']);
  });

  it('does not select the neighbor because of one stray fix', () => {
    const fixes = [...buildStay(0, 2, 5), buildFix(3, 25), buildFix(4, 5)];

    expect(listAlertIds(fixes, { places })).toEqual(['diner']);
  });

  it('does not substitute the neighbor for a muted place', () => {
    expect(listAlertIds(buildStay(0, 10, 5), { places, mutedPlaceIds: ['diner'] })).toEqual([]);
  });

  it('does not substitute the neighbor on a second visit that day', () => {
    const fixes = [...buildStay(0, 4, 5), buildFix(30, 500), ...buildStay(50, 60, 5)];

    expect(listAlertIds(fixes, { places })).toEqual(['diner']);
  });
});
