import { getDocumentAsync } from 'expo-document-picker';

import type { SongFile } from '@/core/audio/types';

import { PICKER_TYPES } from './picker-types';

/** Resolves to null when the player closes the picker. */
export async function pickSong(): Promise<SongFile | null> {
  const { assets } = await getDocumentAsync({
    type: PICKER_TYPES,
    copyToCacheDirectory: true,
    base64: false,
  });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name } : null;
}
