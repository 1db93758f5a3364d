import { getDocumentAsync } from 'expo-document-picker';

import type { SongFile } from '@/core/audio/types';
import { adoptCopy } from '@/lib/cached-copies';
import { plainLine } from '@/lib/plain-text';

import { PICKER_TYPES } from './picker-types';

/** In the picker's order. Empty when the player closes it. */
export async function pickSongs(multiple: boolean): Promise<SongFile[]> {
  const { assets } = await getDocumentAsync({
    type: PICKER_TYPES,
    multiple,
    // The picker would copy on the UI thread, before there is a screen to cancel from.
    copyToCacheDirectory: false,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name }) => ({ uri: adoptCopy(uri), name: plainLine(name) }));
}
