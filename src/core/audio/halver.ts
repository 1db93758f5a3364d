/** A Hann-windowed half-band filter: the centre weighs a half, and these weigh samples 1, 3, 5 and 7 away. */
const [TAP_1, TAP_3, TAP_5, TAP_7] = [0.3058, -0.0733, 0.0192, -0.0017];
const REACH = 7;

function filter(input: Float32Array): Float32Array {
  const output = new Float32Array(Math.max(0, Math.ceil(input.length / 2) - REACH));
  for (let i = 0, at = REACH; i < output.length; i++, at += 2) {
    output[i] =
      0.5 * input[at] +
      TAP_1 * (input[at - 1] + input[at + 1]) +
      TAP_3 * (input[at - 3] + input[at + 3]) +
      TAP_5 * (input[at - 5] + input[at + 5]) +
      TAP_7 * (input[at - 7] + input[at + 7]);
  }
  return output;
}

/** Halves the rate of one channel as its pieces arrive, so that the full rate is never held. */
export function createHalver(): (piece: Float32Array) => Float32Array {
  let pending = new Float32Array(REACH);
  return (piece) => {
    const input = new Float32Array(pending.length + piece.length);
    input.set(pending);
    input.set(piece, pending.length);
    const output = filter(input);
    pending = input.subarray(2 * output.length);
    return output;
  };
}
