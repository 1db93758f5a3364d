import type { CardDirectory, CardEntry } from '@/core/catalog/card/types';

/** The browser gives a flat list of files, each with its path from the picked folder's own name down. */
function toCardDirectory(files: readonly File[], depth: number): CardDirectory {
  return {
    async list() {
      const entries: CardEntry[] = [];
      const subfolders = new Map<string, File[]>();
      for (const file of files) {
        const [name, ...below] = file.webkitRelativePath.split('/').slice(depth);
        if (below.length === 0) entries.push({ name, open: async () => file });
        else if (subfolders.has(name)) subfolders.get(name)?.push(file);
        else subfolders.set(name, [file]);
      }
      subfolders.forEach((inside, name) => entries.push({ name, ...toCardDirectory(inside, depth + 1) }));
      return entries;
    },
  };
}

/** Null when the player closes the picker. */
export function pickCardFolder(): Promise<CardDirectory | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    webkitdirectory: true,
    hidden: true,
  });
  document.body.append(input);
  return new Promise<CardDirectory | null>((resolve) => {
    input.addEventListener('change', () => resolve(toCardDirectory(Array.from(input.files ?? []), 1)));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}
