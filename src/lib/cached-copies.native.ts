import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const copiesFolder = () => new Directory(Paths.cache, 'DocumentPicker');

/** iOS hands over a copy, in the app's own `tmp/<bundle id>-Inbox`. Android hands over the player's own file. */
const isInboxCopy = (uri: string) => /^file:\/\/.*\/Application\/[^/]+\/tmp\/[^/]+-Inbox\/[^/]+$/.test(uri);

const isOurs = (file: File) => isInboxCopy(file.uri) || file.uri === new File(copiesFolder(), file.name).uri;

function remove(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // It is gone already, or the next start takes it: neither is worth failing an analysis for.
  }
}

/** A free place for a file that must not outlive its use. */
export function newCopy(extension = ''): File {
  copiesFolder().create({ idempotent: true });
  return new File(copiesFolder(), randomUUID() + extension);
}

/** Moves the system's copy of a picked file to where the next start finds it, and gives the URI to read. */
export function adoptCopy(uri: string): string {
  if (!isInboxCopy(uri)) return uri;
  try {
    const copy = newCopy();
    new File(uri).moveSync(copy);
    return copy.uri;
  } catch {
    // On a full disk it stays where it is, and can still be read and discarded.
    return uri;
  }
}

/** Does nothing unless the file is the app's own copy: deleting a `content://` file would delete the player's. */
export function discardCopy(uri: string): void {
  if (uri.startsWith('file:') && isOurs(new File(uri))) remove(new File(uri));
}

/** Removes what a run that was killed left behind. */
export const discardLeftoverCopies = () => remove(copiesFolder());
