// Bundled for Hermes. The schemas compile themselves when they are loaded, so that code has not been through Babel.
import { recordSchema, valuesOf } from '../../src/data/collection/record';
import { songSchema } from '../../src/data/songs/song';

export const readSongs = (records: unknown[]) =>
  records.map((json) => {
    const record = recordSchema.safeParse(json).data;
    return (
      record && [
        record,
        songSchema.safeParse({
          ...valuesOf(record),
          id: record.id,
          updatedAt: record.fields.title?.changedAt,
        }).data,
      ]
    );
  });
