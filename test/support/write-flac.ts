// Kinds of FLAC that ffmpeg cannot write. Mono at 44.1 kHz, with every sample stored as it is.

/** Each field is a value and its width in bits. */
function pack(fields: number[][]): Buffer {
  const bits = fields.map(([value, width]) => (value >>> 0).toString(2).padStart(width, '0').slice(-width));
  const bytes = bits.join('').match(/.{1,8}/g)!;
  return Buffer.from(bytes.map((byte) => parseInt(byte.padEnd(8, '0'), 2)));
}

function withChecksum(bytes: Buffer, width: number, polynomial: number): Buffer {
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte << (width - 8);
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc >> (width - 1) ? polynomial : 0)) % 2 ** width;
  }
  return Buffer.concat([bytes, pack([[crc, width]])]);
}

/** `blocks` are the frames' lengths in turn. With several, frames are numbered by the sample, as in 2006: with no flag. */
export function writeFlac(pcm16: Buffer, { depth, blocks }: { depth: number; blocks: number[] }): Buffer {
  const samples = [...new Int16Array(new Uint8Array(pcm16).buffer)].map((x) =>
    Math.floor(x * 2 ** (depth - 16)),
  );
  const sizes = [
    [0x80000022, 32],
    [Math.min(...blocks), 16],
    [Math.max(...blocks), 16],
    [0, 48],
  ];
  const layout = [
    [44_100, 20],
    [0, 3],
    [depth - 1, 5],
    [samples.length, 36],
    [0, 128],
  ];
  const parts = [Buffer.from('fLaC'), pack([...sizes, ...layout])];
  for (let start = 0, index = 0; start < samples.length; index++) {
    const block = samples.slice(start, start + blocks[index % blocks.length]);
    const number = Buffer.from(String.fromCodePoint(blocks.length > 1 ? start : index));
    const header = Buffer.concat([
      Buffer.from([0xff, 0xf8, 0x79, 0]),
      number,
      pack([[block.length - 1, 16]]),
    ]);
    const body = pack([[2, 8], ...block.map((sample) => [sample, depth])]);
    parts.push(withChecksum(Buffer.concat([withChecksum(header, 8, 0x07), body]), 16, 0x8005));
    start += block.length;
  }
  return Buffer.concat(parts);
}
