import ImageCropPicker from 'react-native-image-crop-picker';
import { PhotoAccessDeniedError } from '../files';
import type { MediaPicker } from '../ports/media';
import { downscalePhoto, encodePhoto, pickFile } from './expo-media';
import { toFileUri } from './file-uri';

/** Returns null for a cancellation, and throws for any other `error`. */
function handlePickerError(error: unknown): null {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  if (code === 'E_PICKER_CANCELLED') return null;
  if (code === 'E_NO_LIBRARY_PERMISSION')
    throw new PhotoAccessDeniedError('The photo library permission is denied', { cause: error });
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
    }).catch(handlePickerError);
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
    }).catch(handlePickerError);
    return image && toFileUri(image.path);
  },
};
