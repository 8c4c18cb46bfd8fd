import { formatPricePerMonth, getAnnualSavingPercent } from './plans';

test.each([
  [3.99, 29.99, 37],
  [5, 48, 20],
  [1, 10.81, 9],
  [3, 40, 0],
])('%d a month against %d a year saves %i%%', (monthly, annual, percent) => {
  expect(
    getAnnualSavingPercent({
      monthly: { price: monthly },
      annual: { price: annual },
    }),
  ).toBe(percent);
});

test.each([
  [29.99, 'GBP', '£2.50'],
  [4800, 'JPY', '¥400'],
])('formats %d %s a year as %s a month', (price, currencyCode, text) => {
  expect(formatPricePerMonth({ price, currencyCode })).toContain(text);
});
