import type { Table } from '@/core/rhythm/part/table';

export const tableOf = (rows: readonly (readonly number[])[]): Table => ({
  values: Float32Array.from(rows.flat()),
  rows: rows.length,
  width: rows[0].length,
});
