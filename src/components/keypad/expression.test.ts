import { applyKey, evaluateExpression, formatExpression } from './expression';

it.each([
  { keys: '13+5-2', expected: '13+5-2' },
  { keys: '-4', expected: '-4' },
  { keys: '--4', expected: '4' },
  { keys: '+4', expected: '4' },
  { keys: '3+-2', expected: '3-2' },
  { keys: '007', expected: '7' },
  { keys: '1234567', expected: '123456' },
])('turns the keys $keys into $expected', ({ keys, expected }) => {
  expect([...keys].reduce(applyKey, '')).toBe(expected);
});

it.each([
  { expression: '13+5-2', expected: 16 },
  { expression: '-4', expected: -4 },
  { expression: '-0', expected: 0 },
  { expression: '7+', expected: 7 },
  { expression: '-', expected: null },
  { expression: '', expected: null },
])('evaluates "$expression" to $expected', ({ expression, expected }) => {
  expect(evaluateExpression(expression)).toBe(expected);
});

it('formats terms with separators and true minus signs', () => {
  expect(formatExpression('-1300+5-')).toBe('−1,300 + 5 −');
});
