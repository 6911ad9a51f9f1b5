import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readPicked({ uri, file }: DocumentPickerAsset): Promise<Uint8Array> {
  URL.revokeObjectURL(uri);
  return new Uint8Array(await file!.arrayBuffer());
}
