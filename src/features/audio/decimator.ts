const TAPS_PER_FACTOR = 4;

/** One half of a Hann-windowed sinc that passes what the lower rate can hold, centre first. */
function lowPass(factor: number): Float64Array {
  const reach = factor === 1 ? 1 : factor * TAPS_PER_FACTOR;
  const taps = Float64Array.from({ length: reach }, (_, i) => {
    const phase = (Math.PI * i) / factor;
    return i === 0 ? 1 : (Math.sin(phase) / phase) * Math.cos((Math.PI * i) / (2 * reach)) ** 2;
  });
  const gain = 2 * taps.reduce((sum, tap) => sum + tap) - 1;
  return taps.map((tap) => tap / gain);
}

/** Lowers one channel's rate by a whole factor as its pieces arrive, so the full rate is never held. */
export class Decimator {
  private readonly taps: Float64Array;
  private readonly output: Float32Array;
  private written = 0;
  private pending: Float32Array;

  constructor(
    private readonly factor: number,
    capacity: number,
  ) {
    this.taps = lowPass(factor);
    this.output = new Float32Array(capacity);
    this.pending = new Float32Array(this.taps.length - 1);
  }

  get samples(): Float32Array {
    return this.output.subarray(0, this.written);
  }

  push(piece: Float32Array): void {
    const { taps, output, factor } = this;
    const input = new Float32Array(this.pending.length + piece.length);
    input.set(this.pending);
    input.set(piece, this.pending.length);
    const reach = taps.length - 1;
    let written = this.written;
    let centre = reach;
    for (; centre + reach < input.length && written < output.length; centre += factor) {
      let sum = taps[0] * input[centre];
      for (let i = 1; i <= reach; i++) sum += taps[i] * (input[centre - i] + input[centre + i]);
      output[written++] = sum;
    }
    this.written = written;
    this.pending = input.subarray(written < output.length ? centre - reach : input.length);
  }
}
