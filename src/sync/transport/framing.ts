const HEADER_BYTE_COUNT = 4;

/** The peer sent an oversized frame or invalid UTF-8. The stream cannot be resynchronized. */
export class FrameError extends Error {
  override readonly name = 'FrameError';
}

/** Returns `text` as UTF-8, prefixed with its byte count as a big-endian 32-bit integer. */
export function encodeFrame(text: string): Uint8Array {
  const body = new TextEncoder().encode(text);
  const frame = new Uint8Array(HEADER_BYTE_COUNT + body.length);
  new DataView(frame.buffer).setUint32(0, body.length);
  frame.set(body, HEADER_BYTE_COUNT);
  return frame;
}

/** Reassembles the frames of one connection, copying each byte once. */
export class FrameDecoder {
  /** The limit on a frame's body. A new value applies from the next header. */
  maxByteCount: number;
  private readonly header = new Uint8Array(HEADER_BYTE_COUNT);
  private body: Uint8Array | null = null;
  private filledByteCount = 0;

  constructor(maxByteCount: number) {
    this.maxByteCount = maxByteCount;
  }

  /**
   * Yields the text of each frame that `chunk` completes. Iterate to the end unless the connection
   * is closing. Throws a `FrameError` at the first invalid frame, after yielding the earlier ones.
   */
  *decodeChunk(chunk: Uint8Array): Generator<string, void> {
    let offset = 0;
    for (;;) {
      const target = this.body ?? this.header;
      const part = chunk.subarray(offset, offset + target.length - this.filledByteCount);
      target.set(part, this.filledByteCount);
      offset += part.length;
      this.filledByteCount += part.length;
      if (this.filledByteCount < target.length) return;

      this.filledByteCount = 0;
      if (target === this.header) {
        this.body = this.allocateBody();
      } else {
        this.body = null;
        yield decodeBody(target);
      }
    }
  }

  private allocateBody(): Uint8Array {
    const byteCount = new DataView(this.header.buffer).getUint32(0);
    if (byteCount > this.maxByteCount) {
      throw new FrameError(`Frame of ${byteCount} bytes exceeds maxByteCount ${this.maxByteCount}`);
    }
    return new Uint8Array(byteCount);
  }
}

function decodeBody(body: Uint8Array): string {
  try {
    // Hermes has no TextDecoder; the Expo runtime installs one that supports these options.
    return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(body);
  } catch (cause) {
    throw new FrameError(`Frame of ${body.length} bytes is not valid UTF-8`, { cause });
  }
}
