import { FAULT_CAUSES, type Card, type CardFault } from './types';

export interface FaultGroup {
  readonly cause: CardFault['cause'];
  /** Of the folders, or of the songs with their folders. */
  readonly names: readonly string[];
}

const nameOf = ({ folder, song }: CardFault) => (song === undefined ? folder : `${song} (${folder})`);

export function groupFaults(faults: readonly CardFault[]): FaultGroup[] {
  return FAULT_CAUSES.map((cause) => ({
    cause,
    names: faults.filter((fault) => fault.cause === cause).map(nameOf),
  })).filter(({ names }) => names.length > 0);
}

/** Deleting a song can leave its file behind, so sound cards have unlisted songs too. */
export const isDamaged = ({ faults }: Card) => faults.some(({ cause }) => cause !== 'unlistedSongs');

function isMostlyDamaged({ folders, faults, unreadCount }: Card): boolean {
  const songCount = folders.reduce((sum, { songs }) => sum + songs.length, 0);
  const lostFolders = faults.filter(({ cause }) => cause !== 'unlistedSongs' && cause !== 'unreadSong');
  return 2 * unreadCount > songCount || 2 * lostFolders.length > folders.length;
}

/**
 * The faults to ask about before a card is put in use: those that the card in use does not have, or, in place of
 * the bundled catalog, all of them if they spoil most of the card.
 */
export function faultsToAskAbout(card: Card, inUse: Card | null): readonly CardFault[] {
  if (inUse === null) return isMostlyDamaged(card) ? card.faults : [];
  const key = (fault: CardFault) => `${fault.cause} ${nameOf(fault)}`;
  const known = new Set(inUse.faults.map(key));
  return card.faults.filter((fault) => !known.has(key(fault)));
}
