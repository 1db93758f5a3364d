/** Reads bits from the top of each byte down, and zeros past the end. */
export class BitReader {
  private position = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get isPastEnd(): boolean {
    return this.position > this.bytes.length * 8;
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

  readSigned(count: number): number {
    return (this.read(count) << (32 - count)) >> (32 - count);
  }
}
