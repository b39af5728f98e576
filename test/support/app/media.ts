import { resolve } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, selectMenuItem } from './render-app';

const PHOTO_URI = `file://${resolve('apps/mobile/assets/icon.png')}`;

/** Every picked or captured image is one file, and a printed PDF holds its own HTML. */
export function createMediaAdapters() {
  const sharedFiles = [];
  const sharedTexts = [];
  return {
    mediaPicker: {
      pickPhotos: () => setImmediate([PHOTO_URI]),
      downscalePhoto: async (uri) => uri,
      encodePhoto: async () => 'data:image/jpeg;base64,AAAA',
    },
    viewCapture: { captureView: async () => PHOTO_URI },
    pdfPrinter: { printHtml: async (html) => new TextEncoder().encode(html) },
    sharing: {
      sharedTexts,
      shareFile: async (file) => void sharedFiles.push(file),
      shareText: async (text) => void sharedTexts.push(text),
      async waitForSharedPath() {
        await waitFor(() => expect(sharedFiles).toHaveLength(1));
        return sharedFiles[0].uri.replace('file://', '');
      },
    },
  };
}

/** Adds the first photo to the `PhotoField` whose row has `label`. */
export async function addGalleryPhoto(label) {
  await pressButton(label);
  await selectMenuItem(/Choose from gallery/);
  await screen.findByRole('button', { name: 'Remove photo 1' });
}
