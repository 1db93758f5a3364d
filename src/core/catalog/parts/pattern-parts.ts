import { findBundledPattern } from '../catalog';
import type { KnownPattern } from '../types';
import { accentPart } from './accent-part';
import { unpackParts } from './packed-parts';
import type { PatternPart } from './types';

function bundledLoops({ folder, name, timeSig }: KnownPattern): string | null {
  const bundled = findBundledPattern(folder, name);
  return bundled?.timeSig === timeSig ? bundled.loops : null;
}

/**
 * The main loop of each part, in the pedal's order. Never empty: a song stored without loops gets those of the
 * bundled pattern of its name, or else one bar from its accents.
 */
export function patternParts(pattern: KnownPattern): readonly PatternPart[] {
  const parts = unpackParts(pattern.loops ?? bundledLoops(pattern) ?? '');
  return parts.length > 0 ? parts : [accentPart(pattern)];
}
