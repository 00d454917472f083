import { getDisplayedSavingG } from './carbon';

it('subtracts the rounded totals for a saving in kilograms', () => {
  expect(getDisplayedSavingG({ allByCarCo2G: 48_140, co2G: 40_960, savedCo2G: 7_180 })).toBe(7_100);
});

it('keeps the exact saving below 1 kg', () => {
  expect(getDisplayedSavingG({ allByCarCo2G: 48_140, co2G: 47_876, savedCo2G: 264 })).toBe(264);
});
