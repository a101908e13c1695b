import { buildPlace, offsetNorth } from '../../../test/support/restaurantBuilders';
import { addSavedPlace } from './addSavedPlace';

const KNOWN_PLACE = buildPlace({ id: 'known' });
const EMPTY_CATALOG = { findPlacesWithin: () => [] };

describe('addSavedPlace', () => {
  it('moves a place that is saved again', () => {
    const place = buildPlace(offsetNorth(20));

    expect(addSavedPlace([KNOWN_PLACE], place, EMPTY_CATALOG)).toEqual([{ ...place, id: 'known' }]);
  });

  it('adds a place of the same name elsewhere', () => {
    const place = buildPlace(offsetNorth(500));

    expect(addSavedPlace([KNOWN_PLACE], place, EMPTY_CATALOG)).toEqual([KNOWN_PLACE, place]);
  });

  it('uses the id of the same place in the catalog', () => {
    const catalog = { findPlacesWithin: () => [KNOWN_PLACE] };

    expect(addSavedPlace([], buildPlace(), catalog)).toEqual([KNOWN_PLACE]);
  });
});
