import { calculateRegion } from './mapRegion';

const VIEWPORT = { width: 400, height: 300, topInset: 0, padding: 50 };
const NORTHBOUND_ROUTE = [
  { lat: 37.4, lon: 127 },
  { lat: 37.6, lon: 127 },
];

it('leaves the padding above and below a northbound route', () => {
  expect(calculateRegion(NORTHBOUND_ROUTE, VIEWPORT)).toMatchObject({
    latitude: expect.closeTo(37.5, 6),
    latitudeDelta: expect.closeTo(0.3, 6),
  });
});

it('leaves the padding beside an eastbound route', () => {
  const route = [
    { lat: 37.5, lon: 126.85 },
    { lat: 37.5, lon: 127.15 },
  ];

  expect(calculateRegion(route, VIEWPORT)).toMatchObject({
    longitude: expect.closeTo(127, 6),
    longitudeDelta: expect.closeTo(0.4, 6),
  });
});

it('keeps the route below the top inset', () => {
  expect(calculateRegion(NORTHBOUND_ROUTE, { ...VIEWPORT, topInset: 100 })).toMatchObject({
    latitude: expect.closeTo(37.6, 6),
    latitudeDelta: expect.closeTo(0.6, 6),
  });
});

it('shows about 450 m around a single pin', () => {
  const region = calculateRegion([{ lat: 37.5, lon: 127 }], VIEWPORT);

  expect(region.latitudeDelta).toBeCloseTo(0.00405, 6);
});
