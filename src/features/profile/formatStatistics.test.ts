import { formatAverageToPar, formatPercent } from './formatStatistics';

it.each([
  [null, '–'],
  [0, '0%'],
  [0.2, '1%'],
  [45.5, '46%'],
  [99.7, '99%'],
  [100, '100%'],
])('formats the percentage %s as %s', (percent, expected) => {
  expect(formatPercent(percent)).toBe(expected);
});

it.each([
  [10.46, '+10.5'],
  [-2, '−2'],
  [-0.04, 'E'],
])('formats the average %s to par as %s', (toPar, expected) => {
  expect(formatAverageToPar(toPar)).toBe(expected);
});
