import { filterChains, filterMenu } from './filterMenu';

const MENU = [
  { name: 'Burgers', items: [{ name: "Dave's Double", serving: null, kcal: 850 }] },
  {
    name: 'Sides',
    items: [
      { name: 'Jalapeño Bite', serving: null, kcal: 60 },
      { name: 'Fries', serving: 'Small', kcal: 230 },
      { name: 'Fries', serving: 'Large', kcal: 480 },
    ],
  },
];

function listKcal(filter) {
  const categories = filterMenu(MENU, {
    query: '',
    categoryName: null,
    maxKcal: Infinity,
    ...filter,
  });
  return categories.flatMap(({ items }) => items.map((item) => item.kcal));
}

describe('filterMenu', () => {
  it.each([
    ['dave’s', [850]],
    ['JALAPENO bites', [60]],
    [' large  fries', [480]],
    ['burger', [850]],
    ['sushi', []],
  ])('searches for "%s"', (query, expectedKcal) => {
    expect(listKcal({ query })).toEqual(expectedKcal);
  });

  it('keeps an item of exactly maxKcal', () => {
    expect(listKcal({ maxKcal: 230 })).toEqual([60, 230]);
  });

  it('selects one category', () => {
    expect(listKcal({ categoryName: 'Burgers' })).toEqual([850]);
  });
});

describe('filterChains', () => {
  it.each(['chickfila', 'chick fil a'])('finds Chick-fil-A by "%s"', (query) => {
    expect(filterChains([{ name: 'Chick-fil-A' }, { name: 'KFC' }], query)).toEqual([
      { name: 'Chick-fil-A' },
    ]);
  });
});
