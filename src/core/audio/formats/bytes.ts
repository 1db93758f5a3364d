export const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** The four-letter code at an offset. */
export const tagAt = (bytes: Uint8Array, offset: number) =>
  String.fromCharCode(...bytes.subarray(offset, offset + 4));

export const tagBytes = (tag: string) => Uint8Array.from(tag, (letter) => letter.charCodeAt(0));

export const uint64At = (view: DataView, offset: number) =>
  view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);

export function uint32Bytes(values: readonly number[], littleEndian = false): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  for (let i = 0; i < values.length; i++) view.setUint32(i * 4, values[i], littleEndian);
  return new Uint8Array(view.buffer);
}

export function concatBytes(...parts: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}
