import { createContext, type ReactNode } from 'react';

import type { Pattern } from '@/core/catalog/types';
import type { Speed } from '@/core/music/pedal-tempo';

/** What every pattern row of a Result shares, those of the AI's ranking included. */
export interface RowContextValue {
  /** The pattern that the player chose, with its pedal tempo. */
  readonly choice: { readonly patternId: string; readonly pedalBpm: number; readonly speed: Speed } | null;
  readonly playingId: string | null;
  readonly renderPlay: (pattern: Pattern, ownBpm?: number) => ReactNode;
  readonly editChoice: () => void;
}

export const RowContext = createContext<RowContextValue | null>(null);
