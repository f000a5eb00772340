import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { FilePicker, PickedFile } from './types';

type Asset = { uri: string; mimeType?: string; file?: File };

function toPickedFile(asset: Asset, name: string, sizeBytes?: number): PickedFile {
  // A browser supplies a File; React Native's FormData reads a local URI itself.
  const type = asset.mimeType ?? 'application/octet-stream';
  return { name, sizeBytes, content: asset.file ?? { uri: asset.uri, name, type } };
}

async function pickFile(mediaTypes: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mediaTypes, base64: false });
  const asset = assets?.[0];
  return asset ? toPickedFile(asset, asset.name, asset.size) : null;
}

export const filePicker: FilePicker = {
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: 0.9,
      // iOS then converts HEIC photos, which the server does not decode, to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = assets?.[0];
    return asset ? toPickedFile(asset, asset.fileName ?? 'image', asset.fileSize) : null;
  },

  pickDocument: () => pickFile(['application/pdf', 'image/jpeg', 'image/png', 'image/webp']),

  // Systems give CSV files many media types, and the server explains what is wrong with any other.
  pickSpreadsheet: () => pickFile(['*/*']),
};
