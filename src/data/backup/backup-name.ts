import { randomUUID } from 'expo-crypto';

import { timeAfter, timeSchema } from '@/lib/stored-data';

import { APP_MARK } from './backup-file';

const FILE_NAME = new RegExp(`^${APP_MARK}-(.{13})-(\\d\\d)-(\\d\\d)-(\\d{3})Z-[\\da-f]{8}\\.json$`);

/** When the file was written. Undefined for a name that the app did not give. */
export function timeInName(name = ''): string | undefined {
  return FILE_NAME.test(name)
    ? timeSchema.safeParse(name.replace(FILE_NAME, '$1:$2:$3.$4Z')).data
    : undefined;
}

/** The time orders the files, and the random part keeps two phones from ever writing the same one. */
export function nameAfter(latestName: string | undefined): string {
  const time = timeAfter(timeInName(latestName));
  return `${APP_MARK}-${time.replace(/[:.]/g, '-')}-${randomUUID().slice(0, 8)}.json`;
}
