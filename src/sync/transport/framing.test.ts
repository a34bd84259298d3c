import fc from 'fast-check';

import { encodeFrame, FrameDecoder, FrameError } from './framing';

const SEEDED = { seed: 1, numRuns: 500 };

function splitBytes(bytes, offsets) {
  const bounds = [0, ...offsets.map((offset) => offset % (bytes.length + 1)), bytes.length];
  bounds.sort((first, second) => first - second);
  return bounds.slice(1).map((end, index) => bytes.subarray(bounds[index], end));
}

/** Returns the decoded texts, followed by the error if there is one. */
function decodeChunks(chunks, maxByteCount = 1000) {
  const decoder = new FrameDecoder(maxByteCount);
  const results = [];
  try {
    for (const chunk of chunks) for (const text of decoder.decodeChunk(chunk)) results.push(text);
  } catch (error) {
    results.push(error);
  }
  return results;
}

it('prefixes a frame with its UTF-8 byte count', () => {
  expect([...encodeFrame('aé')]).toEqual([0, 0, 0, 3, 0x61, 0xc3, 0xa9]);
});

it('decodes any texts however the stream is split', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary' })), fc.array(fc.nat()), (texts, offsets) => {
      const stream = Uint8Array.from(texts.flatMap((text) => [...encodeFrame(text)]));

      expect(decodeChunks(splitBytes(stream, offsets))).toEqual(texts);
    }),
    SEEDED,
  );
});

it('gives the same texts or FrameError for arbitrary bytes however they are split', () => {
  const byte = fc.oneof({ arbitrary: fc.constant(0), weight: 4 }, fc.nat(5), fc.nat(255));
  fc.assert(
    fc.property(fc.array(byte, { size: 'medium' }), fc.array(fc.nat()), (bytes, offsets) => {
      const stream = Uint8Array.from(bytes);

      const results = decodeChunks(splitBytes(stream, offsets));

      expect(results).toEqual(decodeChunks([stream]));
      expect(results.every((item) => typeof item === 'string' || item instanceof FrameError)).toBe(
        true,
      );
    }),
    SEEDED,
  );
});

it('keeps a leading byte order mark', () => {
  expect(decodeChunks([encodeFrame('\ufeffa')])).toEqual(['\ufeffa']);
});

it('accepts a frame of exactly maxByteCount', () => {
  expect(decodeChunks([encodeFrame('abc')], 3)).toEqual(['abc']);
});

it.each([
  [[0, 0, 0, 4], 'Frame of 4 bytes exceeds maxByteCount 3'],
  [[255, 255, 255, 255], 'Frame of 4294967295 bytes exceeds maxByteCount 3'],
])('refuses an oversized frame from its header %j alone', (header, message) => {
  expect(decodeChunks([Uint8Array.from(header)], 3)).toEqual([new FrameError(message)]);
});

it('yields the frames that precede invalid UTF-8', () => {
  expect(decodeChunks([Uint8Array.of(0, 0, 0, 1, 0x61, 0, 0, 0, 1, 0xff)])).toEqual([
    'a',
    new FrameError('Frame of 1 bytes is not valid UTF-8'),
  ]);
});

it('applies a new maxByteCount to the next frame of the same chunk', () => {
  const decoder = new FrameDecoder(1);
  const frames = decoder.decodeChunk(Uint8Array.of(...encodeFrame('a'), ...encodeFrame('long')));

  frames.next();
  decoder.maxByteCount = 4;

  expect([...frames]).toEqual(['long']);
});
