import { matchesMaxPrice, parsePriceEur } from './price.js';

test.each([
  ['8', 8],
  ['8,50', 8.5],
  ['8.50', 8.5],
  ["8'50", 8.5],
  [' 8,5 € ', 8.5],
  ['€8.50', 8.5],
  ['12 euros', 12],
  ['1.234,50 €', 1234.5],
  ['1,234.50', 1234.5],
  ['0', 0],
])('parsePriceEur(%j) is %d', (text, expected) => {
  expect(parsePriceEur(text)).toBe(expected);
});

test.each(['', 'abc', '-3', '1.234', '8-10', '8 10'])('parsePriceEur(%j) is null', (text) => {
  expect(parsePriceEur(text)).toBeNull();
});

test.each([
  [{ isFree: true, priceEur: null }, true],
  [{ isFree: false, priceEur: 10 }, true],
  [{ isFree: false, priceEur: 10.01 }, false],
  [{ isFree: false, priceEur: null }, false],
])('matchesMaxPrice(%j, 10) is %s', (activity, expected) => {
  expect(matchesMaxPrice(activity, 10)).toBe(expected);
});
