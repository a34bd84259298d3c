/** A first-in, first-out byte buffer that merges and splits the chunks pushed to it. */
export class ByteQueue {
  private readonly chunks: Uint8Array[] = [];
  private byteCount = 0;

  isEmpty(): boolean {
    return this.byteCount === 0;
  }

  pushBytes(bytes: Uint8Array): void {
    this.chunks.push(bytes);
    this.byteCount += bytes.length;
  }

  /** Removes and returns the oldest bytes, at most `maxByteCount` of them. */
  takeBytes(maxByteCount: number): Uint8Array {
    const result = new Uint8Array(Math.min(maxByteCount, this.byteCount));
    let offset = 0;
    let emptiedChunkCount = 0;
    for (const chunk of this.chunks) {
      const part = chunk.subarray(0, result.length - offset);
      result.set(part, offset);
      offset += part.length;
      if (part.length < chunk.length) {
        this.chunks[emptiedChunkCount] = chunk.subarray(part.length);
        break;
      }
      emptiedChunkCount += 1;
    }
    this.chunks.splice(0, emptiedChunkCount);
    this.byteCount -= result.length;
    return result;
  }
}
