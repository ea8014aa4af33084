import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { PhotoLibrary, PickedPhoto } from '../services/images';
import { discardCopy } from './files';

function photosIn({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, fileSize = 0 }) => ({ uri, bytes: fileSize }));
}

export const phonePhotoLibrary: PhotoLibrary = {
  pick: async (options) =>
    photosIn(
      await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: !options?.single,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      }),
    ),
  async recoverPicked() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? photosIn(result) : [];
  },
  release: async ({ uri }) => discardCopy(uri),
};
