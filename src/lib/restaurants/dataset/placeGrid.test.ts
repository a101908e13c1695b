import fc from 'fast-check';
import { selectPlacesWithin } from '../distance';
import { encodePlaceGrid, PLACE_ID_LENGTH, searchPlaceGrid } from './placeGrid';

/** In units of 0.00001°: a city, the equator and prime meridian, the antimeridian, the Arctic. */
const originArbitrary = fc.oneof(
  fc.constantFrom([4_075_000, -7_398_000], [0, 0], [5_200_000, 18_000_000], [8_500_000, 1_500_000]),
  fc.tuple(fc.integer({ min: -8e6, max: 8e6 }), fc.integer({ min: -18e6, max: 18e6 })),
);
const offsetArbitrary = fc.oneof(
  fc.integer({ min: -60, max: 60 }),
  fc.integer({ min: -8000, max: 8000 }),
);
const offsetPairArbitrary = fc.tuple(offsetArbitrary, offsetArbitrary);

function toCoordinates([latitudeUnits, longitudeUnits], [northUnits, eastUnits]) {
  const wrappedUnits = ((longitudeUnits + eastUnits + 54e6) % 36e6) - 18e6;
  return { latitude: (latitudeUnits + northUnits) / 1e5, longitude: wrappedUnits / 1e5 };
}

describe('searchPlaceGrid', () => {
  it('returns the same places as a linear scan', () => {
    const property = fc.property(
      originArbitrary,
      fc.array(fc.tuple(offsetPairArbitrary, fc.string(), fc.option(fc.string())), {
        size: 'medium',
      }),
      offsetPairArbitrary,
      fc.constantFrom(50, 250, 6400),
      (origin, entries, centerOffset, radiusM) => {
        const places = entries.map(([offset, name, chainId], index) => ({
          id: String(index).padStart(PLACE_ID_LENGTH, '0'),
          name,
          chainId,
          ...toCoordinates(origin, offset),
        }));
        const center = toCoordinates(origin, centerOffset);

        const actual = searchPlaceGrid(encodePlaceGrid(places), center, radiusM);

        expect(actual).toEqual(selectPlacesWithin(places, center, radiusM));
      },
    );

    fc.assert(property, { seed: 20270106, numRuns: 500 });
  });

  it('reads one cell for a search in the middle of that cell', () => {
    const readKeys = [];
    const cells = new Proxy({}, { get: (_target, key) => void readKeys.push(key) });

    searchPlaceGrid({ labels: [], cells }, { latitude: 40.01, longitude: -99.99 }, 50);

    expect(readKeys).toEqual(['2000,-5000']);
  });
});
