import type { DocumentPickerAsset } from 'expo-document-picker';

export const readPickedFile = ({ file }: DocumentPickerAsset): Promise<string> => file!.text();
