import ImageCropPicker from 'react-native-image-crop-picker';
import type { MediaPicker } from '../ports/media';
import { downscalePhoto, encodePhoto, pickFile } from './expo-media';

/** The library returns a URL on Android and a bare path on iOS. */
export function toFileUri(path: string): string {
  return path.startsWith('/') ? `file://${path}` : path;
}

function ignoreCancellation(error: unknown): null {
  if (error instanceof Error && 'code' in error && error.code === 'E_PICKER_CANCELLED') return null;
  throw error;
}

export const mediaPicker: MediaPicker = {
  pickFile,
  downscalePhoto,
  encodePhoto,
  async pickPhotos(maxCount) {
    const selection = await ImageCropPicker.openPicker({
      mediaType: 'photo',
      multiple: maxCount > 1,
      maxFiles: maxCount,
      forceJpg: true,
    }).catch(ignoreCancellation);
    return [selection ?? []]
      .flat()
      .slice(0, maxCount)
      .map(({ path }) => toFileUri(path));
  },
  async cropPhoto(uri, { width, height, labels }) {
    const image = await ImageCropPicker.openCropper({
      mediaType: 'photo',
      path: uri,
      width,
      height,
      cropperToolbarTitle: labels.title,
      cropperChooseText: labels.confirm,
      cropperCancelText: labels.cancel,
    }).catch(ignoreCancellation);
    return image && toFileUri(image.path);
  },
};
