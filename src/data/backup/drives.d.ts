import type { Drives } from './backup-store';

/** The bundler takes drives.ios.ts, drives.android.ts or drives.web.ts. */
export const drives: Drives;
