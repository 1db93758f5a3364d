import { memoize } from '@/lib/memoize';

import { findBundledPattern } from '../catalog';
import type { KnownPattern } from '../types';
import { accentPart } from './accent-part';
import { packParts } from './pack-parts';
import type { PartStrokes, PatternPart } from './types';
import { unpackParts, unpackStrokes } from './unpack-parts';

function bundledLoops({ folder, name, timeSig }: KnownPattern): string | null {
  const bundled = findBundledPattern(folder, name);
  return bundled?.timeSig === timeSig ? bundled.loops : null;
}

/** A song stored without loops gets those of the bundled pattern of its name, or else one bar from its accents. */
function withLoops<Part>(pattern: KnownPattern, unpack: (packed: string) => Part[]): Part[] {
  const parts = unpack(pattern.loops ?? bundledLoops(pattern) ?? '');
  return parts.length > 0 ? parts : unpack(packParts([accentPart(pattern)]));
}

/** The main loop of each part, in the pedal's order. Never empty. */
export const patternParts = memoize(
  (pattern: KnownPattern): readonly PatternPart[] => withLoops(pattern, unpackParts),
  new WeakMap(),
);

/** The same for the first `maxParts` parts, with no more than matching needs, and quicker. */
export const patternStrokes = (pattern: KnownPattern, maxParts: number): readonly PartStrokes[] =>
  withLoops(pattern, (packed) => unpackStrokes(packed, maxParts));
