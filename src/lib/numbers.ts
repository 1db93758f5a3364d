export type Numbers = ArrayLike<number>;

export function sum(values: Numbers, from = 0, to = values.length): number {
  let total = 0;
  for (let i = from; i < to; i++) total += values[i];
  return total;
}

export const mean = (values: Numbers): number => sum(values) / (values.length || 1);

export function weightedMean<Item extends { readonly weight: number }>(
  items: readonly Item[],
  valueOf: (item: Item, index: number) => number,
): number {
  return (
    sum(items.map((item, index) => item.weight * valueOf(item, index))) /
    sum(items.map(({ weight }) => weight))
  );
}

export function rms(values: Numbers): number {
  let squares = 0;
  for (let i = 0; i < values.length; i++) squares += values[i] * values[i];
  return Math.sqrt(squares / values.length);
}

export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

export const roundTo = (value: number, decimals: number): number => Number(value.toFixed(decimals));

export const sigmoid = (value: number): number => 1 / (1 + Math.exp(-value));

export function softmax(scores: readonly number[]): number[] {
  const top = Math.max(...scores);
  const weights = scores.map((score) => Math.exp(score - top));
  const total = sum(weights);
  return weights.map((weight) => weight / total);
}

export function indexOfMax(values: Numbers, from = 0, to = values.length): number {
  let best = from;
  for (let i = from + 1; i < to; i++) if (values[i] > values[best]) best = i;
  return best;
}

/** The value between two samples, or 0 outside them. */
export function valueAt(values: Numbers, position: number): number {
  const index = Math.floor(position);
  if (index < 0 || index + 1 >= values.length) return 0;
  return values[index] + (position - index) * (values[index + 1] - values[index]);
}

/** Where the parabola through a peak and its neighbours tops out. */
export function peakPosition(values: Numbers, index: number): number {
  const bend = values[index - 1] - 2 * values[index] + values[index + 1];
  return bend < 0 ? index + clamp((values[index - 1] - values[index + 1]) / (2 * bend), -0.5, 0.5) : index;
}

/** The value below which a share of the total weight lies. */
export function quantile(values: readonly number[], share: number, weights: readonly number[]): number {
  const order = values.map((_, i) => i).sort((a, b) => values[a] - values[b]);
  let remaining = share * sum(weights);
  return values[order.find((i) => (remaining -= weights[i]) <= 0) ?? order[order.length - 1]];
}

export const percent = (chance: number): number => Math.round(100 * clamp(chance, 0, 1));

/** Zeros in a plain array, which Hermes reads faster than a typed one. The half makes V8 store doubles from the start. */
export const zeros = (length: number): number[] => Array<number>(length).fill(0.5).fill(0);

export function concatenate(parts: readonly Numbers[]): Float32Array {
  const joined = new Float32Array(sum(parts.map(({ length }) => length)));
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}
