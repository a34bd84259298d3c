import fc from 'fast-check';

import { decodeJoinCode, encodeJoinCode } from './joinCode';

const SEEDED = { seed: 1, numRuns: 500 };
const ALPHABET = [...'0123456789ABCDEFGHJKMNPQRSTVWXYZ'];
const INDEXES = [0, 1, 2, 3, 4, 5];

const anyFields = fc.record({
  hostOctets: fc.tuple(fc.nat(255), fc.nat(255)),
  portIndex: fc.nat(3),
  nonce: fc.nat(127),
});

function assertOnlyOriginalDecodes(listVariants) {
  fc.assert(
    fc.property(anyFields.map(encodeJoinCode), (code) => {
      const validCodes = listVariants([...code])
        .map((characters) => characters.join(''))
        .filter((variant) => decodeJoinCode(variant) !== null);

      expect(new Set(validCodes)).toEqual(new Set([code]));
    }),
    SEEDED,
  );
}

it('encodes 192.168.1.23, port index 0 and nonce 85', () => {
  expect(encodeJoinCode({ hostOctets: [1, 23], portIndex: 0, nonce: 85 })).toBe('04BJNG');
});

it('decodes every code that it encodes', () => {
  fc.assert(
    fc.property(anyFields, (fields) => {
      expect(decodeJoinCode(encodeJoinCode(fields))).toEqual(fields);
    }),
    SEEDED,
  );
});

it('detects every single substitution', () => {
  expect.hasAssertions();
  assertOnlyOriginalDecodes((characters) =>
    INDEXES.flatMap((index) => ALPHABET.map((symbol) => characters.with(index, symbol))),
  );
});

it('detects every transposition of two characters', () => {
  expect.hasAssertions();
  assertOnlyOriginalDecodes((characters) =>
    INDEXES.flatMap((first) =>
      INDEXES.map((second) =>
        characters.with(first, characters[second]).with(second, characters[first]),
      ),
    ),
  );
});

it.each(['04bjng', ' 04B-JNG ', 'O4B JNG', 'o4bjng'])('accepts %j for 04BJNG', (text) => {
  expect(decodeJoinCode(text)).toEqual({ hostOctets: [1, 23], portIndex: 0, nonce: 85 });
});

it.each(['I', 'i', 'L', 'l'])('reads %s as 1', (letter) => {
  const fields = { hostOctets: [8, 0], portIndex: 0, nonce: 0 };

  expect(decodeJoinCode(letter + encodeJoinCode(fields).slice(1))).toEqual(fields);
});

it.each(['', '04BJN', '04BJNG0', '04BJNU', '04BJN😀', '000000'])('rejects %j', (text) => {
  expect(decodeJoinCode(text)).toBeNull();
});
