import { buildPlace, offsetNorth } from '../../../test/support/restaurantBuilders';
import { selectPlacesWithin } from './distance';
import { planGeofences } from './planGeofences';

const CENTER = offsetNorth(0);
const PLACES_EVERY_100_M = Array.from({ length: 40 }, (_, index) =>
  buildPlace({ id: `place-${index}`, ...offsetNorth((index + 1) * 100) }),
);

function planForPlaces(places) {
  return planGeofences(CENTER, (radiusM) => selectPlacesWithin(places, CENTER, radiusM));
}

describe('planGeofences', () => {
  it('monitors the nearest 19 places', () => {
    const { placeGeofences } = planForPlaces(PLACES_EVERY_100_M);

    expect(placeGeofences).toMatchObject(PLACES_EVERY_100_M.slice(0, 19).map(({ id }) => ({ id })));
  });

  it('ends the boundary where the geofence of the 20th place would begin', () => {
    expect(planForPlaces(PLACES_EVERY_100_M).boundary.radiusM).toBeCloseTo(2000 - 150);
  });

  it('plans only a boundary when no place is in range', () => {
    expect(planForPlaces([])).toMatchObject({ boundary: { radiusM: 6250 }, placeGeofences: [] });
  });
});
