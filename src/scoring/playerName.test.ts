import { getNameKey, normalizeName, validatePlayerName } from './playerName';

describe('normalizeName', () => {
  it.each([
    ['  Mary \t Ann\n', 'Mary Ann'],
    ['Zoe\u0308', 'Zo\u00EB'],
    ['A\u0000B', 'A B'],
  ])('converts %j to %j', (text, expected) => {
    expect(normalizeName(text)).toBe(expected);
  });
});

describe('getNameKey', () => {
  it.each([
    ['RAVI', ' ravi '],
    ['ÉLISE', 'e\u0301lise'],
    ['STRAUSS', 'Strauß'],
    ['ΝΙΚΟΣ', 'νικοσ'],
  ])('is equal for %j and %j', (first, second) => {
    expect(getNameKey(first)).toBe(getNameKey(second));
  });

  it('distinguishes accents', () => {
    expect(getNameKey('Rene')).not.toBe(getNameKey('René'));
  });
});

describe('validatePlayerName', () => {
  it.each(['J', 'x'.repeat(24), '🎲'.repeat(24), ` ${'x'.repeat(24)} `])('accepts %j', (name) => {
    expect(validatePlayerName(name, ['Ravi'])).toBeNull();
  });

  it.each([
    ['', 'nameRequired', 'Enter a name.'],
    ['   ', 'nameRequired', 'Enter a name.'],
    ['x'.repeat(25), 'nameTooLong', 'A name can have up to 24 characters.'],
    [' rAVI ', 'duplicateName', 'There is already a player named Ravi.'],
  ])('refuses %j with %s', (name, code, message) => {
    expect(validatePlayerName(name, ['Ravi'])).toEqual({ code, message });
  });
});
