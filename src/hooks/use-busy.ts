import { useRef, useState } from 'react';

/** Runs one task at a time, so that a double tap does its work once. `busy` names the one under way. */
export function useBusy<Name extends string>() {
  const [busy, setBusy] = useState<Name | null>(null);
  const running = useRef(false);

  const run = (name: Name, task: () => Promise<void>) => {
    if (running.current) return;
    running.current = true;
    setBusy(name);
    void task().finally(() => {
      running.current = false;
      setBusy(null);
    });
  };

  return [busy, run] as const;
}
