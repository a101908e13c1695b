import { computeWeightDomainKg, createChartScales } from './chartScales';

const data = {
  today: '2027-01-11',
  history: [
    { date: '2027-01-01', trendKg: 81, weightKg: 82 },
    { date: '2027-01-02', trendKg: 80.8, weightKg: null },
    { date: '2027-01-11', trendKg: 79, weightKg: 78 },
  ],
  projection: [],
};

it('fits the weight axis to weights between 78 and 82', () => {
  const [lowKg, highKg] = computeWeightDomainKg(data);

  expect([Math.ceil(lowKg), Math.floor(highKg)]).toEqual([78, 82]);
});

it('extends the weight axis to a nearby goal', () => {
  const [lowKg] = computeWeightDomainKg({ ...data, goal: { weightKg: 74, date: null } });

  expect(lowKg).toBeLessThan(74);
});

it('leaves a distant goal off the weight axis', () => {
  expect(computeWeightDomainKg({ ...data, goal: { weightKg: 55, date: null } })).toEqual(
    computeWeightDomainKg(data),
  );
});

it('spaces points by elapsed days', () => {
  const { plot, getX } = createChartScales(data, 'kg', 340, 200);

  expect(getX('2027-01-02') - plot.left).toBeCloseTo((plot.right - plot.left) / 10);
});
