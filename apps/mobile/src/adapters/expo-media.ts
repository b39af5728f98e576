import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat, type ImageResult, type SaveOptions } from 'expo-image-manipulator';
import type { PickedFile } from '../ports/media';

const JPEG_QUALITY = 0.85;
const EMBEDDED_JPEG_QUALITY = 0.6;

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

async function saveDownscaledJpeg(
  uri: string,
  maxSidePx: number,
  options: SaveOptions,
): Promise<ImageResult> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const scale = Math.min(1, maxSidePx / Math.max(original.width, original.height));
  const resized = await ImageManipulator.manipulate(original)
    .resize({ width: Math.round(original.width * scale) })
    .renderAsync();
  const result = await resized.saveAsync({ ...options, format: SaveFormat.JPEG });
  // Garbage collection frees native bitmaps too late for a series of photos.
  original.release();
  resized.release();
  return result;
}

export async function downscalePhoto(uri: string, maxSidePx: number): Promise<string> {
  return (await saveDownscaledJpeg(uri, maxSidePx, { compress: JPEG_QUALITY })).uri;
}

export async function encodePhoto(uri: string, maxSidePx: number): Promise<string> {
  const { base64 } = await saveDownscaledJpeg(uri, maxSidePx, {
    compress: EMBEDDED_JPEG_QUALITY,
    base64: true,
  });
  if (!base64) throw new Error(`uri (${uri}) produced no base64 data`);
  return `data:image/jpeg;base64,${base64}`;
}
