import { priceText } from './priceText';

test.each([
  [1999, 'usd', '$19.99'],
  [1999, 'jpy', '¥1,999'],
  [199900, 'isk', 'ISK\u00a01,999'],
  [1990, 'kwd', 'KWD\u00a01.990'],
])('%i in %s reads as %s', (amount, currency, text) => {
  expect(priceText(amount, currency)).toBe(text);
});
