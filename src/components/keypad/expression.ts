import { sumValues } from '../../scoring/numbers';
import { formatNumber, MINUS_SIGN } from '../../ui/format';

// An expression is the keypad's text: signed integer terms, such as "13+5-2" or "-4".

export type KeypadKey = `${number}` | '+' | '-' | 'backspace';

const MAX_TERM_DIGIT_COUNT = 6;
const MAX_TERM_COUNT = 30;

function splitTerms(expression: string): string[] {
  return expression.match(/[+-]\d*|\d+/g) ?? [];
}

function appendOperator(expression: string, operator: '+' | '-'): string {
  if (expression === '-') return '';
  if (expression === '') return operator === '-' ? '-' : '';
  const completeTerms = expression.replace(/[+-]$/, '');
  return splitTerms(completeTerms).length < MAX_TERM_COUNT ? completeTerms + operator : expression;
}

function appendDigit(expression: string, digit: string): string {
  const digits = /\d*$/.exec(expression)?.[0] ?? '';
  if (digits === '0') return expression.slice(0, -1) + digit;
  return digits.length < MAX_TERM_DIGIT_COUNT ? expression + digit : expression;
}

export function applyKey(expression: string, key: KeypadKey): string {
  if (key === 'backspace') return expression.slice(0, -1);
  return key === '+' || key === '-'
    ? appendOperator(expression, key)
    : appendDigit(expression, key);
}

/** Returns null if `expression` has no digit. A trailing operator is ignored. */
export function evaluateExpression(expression: string): number | null {
  const terms = splitTerms(expression).filter((term) => /\d/.test(term));
  return terms.length === 0 ? null : sumValues(terms.map(Number));
}

export function formatExpression(expression: string): string {
  return expression
    .replace(/\d+/g, (digits) => formatNumber(Number(digits)))
    .replace(/(\d)([+-])/g, '$1 $2 ')
    .replaceAll('-', MINUS_SIGN)
    .trimEnd();
}
