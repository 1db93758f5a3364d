import { Directory, File, Paths } from 'expo-file-system';

/** Where the picker puts its copies on both platforms. The decoder's clips go there too. */
export const copiesFolder = () => new Directory(Paths.cache, 'DocumentPicker');

function remove(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // It is gone already, or the next start takes it: neither is worth failing an analysis for.
  }
}

export const discardCopy = (uri: string) => remove(new File(uri));

/** Removes what a run that was killed left behind. */
export const discardLeftoverCopies = () => remove(copiesFolder());
