import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PickedFile } from '../ports/media';

const JPEG_QUALITY = 0.85;

export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets ?? [];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    sizeBytes: asset.size ?? 0,
    mimeType: asset.mimeType ?? 'application/octet-stream',
  };
}

export async function downscalePhoto(uri: string, maxSidePx: number): Promise<string> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const scale = Math.min(1, maxSidePx / Math.max(original.width, original.height));
  const resized = await ImageManipulator.manipulate(original)
    .resize({ width: Math.round(original.width * scale) })
    .renderAsync();
  return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}
