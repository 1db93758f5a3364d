/** Reads bits from the top of each byte down, and zeros past the end. */
export class BitReader {
  private position = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get isPastEnd(): boolean {
    return this.position > this.bytes.length * 8;
  }

  /** A byte that is begun counts. */
  get bytesRead(): number {
    return Math.ceil(this.position / 8);
  }

  /** The next 32 bits. */
  peek(): number {
    const { bytes, position } = this;
    const at = position >>> 3;
    const word = (bytes[at] << 24) | (bytes[at + 1] << 16) | (bytes[at + 2] << 8) | bytes[at + 3];
    return (word << (position & 7)) | (bytes[at + 4] >> (8 - (position & 7)));
  }

  skip(count: number): void {
    this.position += count;
  }

  read(count: number): number {
    const value = this.peek() >>> (32 - count);
    this.position += count;
    return value;
  }

  /** Counts the zeros before the next one. */
  readUnary(): number {
    for (let count = 0; ; count += 32) {
      const zeros = Math.clz32(this.peek());
      this.position += zeros < 32 ? zeros + 1 : 32;
      if (zeros < 32 || this.isPastEnd) return count + zeros;
    }
  }

  /** A count of zeros for the high part, then the low bits. Nearly always one look sees both. */
  readRice(lowBits: number): number {
    const word = this.peek();
    const zeros = Math.clz32(word);
    const width = zeros + 1 + lowBits;
    if (width > 32) return (this.readUnary() << lowBits) | (lowBits && this.read(lowBits));
    this.position += width;
    return (zeros << lowBits) | ((word >>> (32 - width)) & ((1 << lowBits) - 1));
  }

  readSigned(count: number): number {
    return (this.read(count) << (32 - count)) >> (32 - count);
  }
}
