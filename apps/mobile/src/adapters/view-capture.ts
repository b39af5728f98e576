import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../ports/view-capture';
import { toFileUri } from './file-uri';

export const viewCapture: ViewCapture = {
  // The default method on iOS can fail for a view that is larger than the screen.
  captureView: async (view) =>
    toFileUri(await captureRef(view, { format: 'jpg', quality: 0.92, useRenderInContext: true })),
};
