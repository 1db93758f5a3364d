/** Letter case, spacing and ASCII punctuation do not tell two names apart. */
export function nameKey(name: string): string {
  const words = name.toLowerCase().match(/[a-z0-9\u00a1-\uffff]+/g);
  return words?.join('-') ?? 'unnamed';
}

export function patternKey(folder: string, name: string): string {
  return `${nameKey(folder)}--${nameKey(name)}`;
}

/** Turns keys into distinct ids: a repeat gets `_2`, `_3` and so on, which no key ends in. */
export function createIdMaker(): (key: string) => string {
  const uses = new Map<string, number>();
  return (key) => {
    const use = (uses.get(key) ?? 0) + 1;
    uses.set(key, use);
    return use === 1 ? key : `${key}_${use}`;
  };
}
