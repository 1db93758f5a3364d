import { getDocumentAsync } from 'expo-document-picker';

import type { SongFile } from '@/core/audio/types';
import { adoptCopy } from '@/lib/cached-copies';

import { PICKER_TYPES } from './picker-types';

/** Resolves to null when the player closes the picker. */
export async function pickSong(): Promise<SongFile | null> {
  // The picker would copy on the UI thread, before there is a screen to cancel from.
  const { assets } = await getDocumentAsync({
    type: PICKER_TYPES,
    copyToCacheDirectory: false,
    base64: false,
  });
  const asset = assets?.[0];
  return asset ? { uri: adoptCopy(asset.uri), name: asset.name } : null;
}
