import type { KnownPattern } from '../types';
import { accentPart } from './accent-part';
import type { PatternPart } from './types';

/** The main loop of each part, in the pedal's order. Never empty. */
export function patternParts(pattern: KnownPattern): readonly PatternPart[] {
  return [accentPart(pattern)];
}
