import type { ReactNode } from 'react';

/** A phone keeps a covered screen's sizes, and shows it while the next one slides in. */
export const RestingWhenCovered = ({ children }: { children: ReactNode }) => children;
