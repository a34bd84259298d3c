import { getRandomInteger } from './getRandomInteger';

function createRandom(bytes) {
  return { getRandomBytes: (byteCount) => Uint8Array.from(bytes.splice(0, byteCount)) };
}

it.each([
  [1, 256],
  [2, 128],
  [3, 85],
  [4, 64],
  [5, 51],
  [6, 42],
  [7, 36],
  [8, 32],
])(
  'maps the 256 byte values to each of %i results exactly %i times',
  (count, expectedFrequency) => {
    // Descending, so that the rejected bytes are consumed before the last accepted one.
    const bytes = Array.from({ length: 256 }, (_, index) => 255 - index);
    const random = createRandom(bytes);
    const frequencies = Array(count).fill(0);

    while (bytes.length > 0) frequencies[getRandomInteger(random, count)] += 1;

    expect(frequencies).toEqual(Array(count).fill(expectedFrequency));
  },
);

it('draws again after each byte that would bias the result', () => {
  expect(getRandomInteger(createRandom([252, 255, 251]), 6)).toBe(5);
});

it.each([0, 257, 2.5, NaN])('rejects a count of %d', (count) => {
  expect(() => getRandomInteger(createRandom([0]), count)).toThrow(
    `count must be an integer from 1 to 256, not ${count}`,
  );
});
