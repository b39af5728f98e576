import type { ViewCapture } from '@business-travel/mobile/src/ports/view-capture';
import { toJpeg } from 'html-to-image';

export const viewCapture: ViewCapture = {
  captureView(view) {
    if (!(view instanceof HTMLElement)) throw new TypeError('view must be an HTMLElement');
    return toJpeg(view, { quality: 0.92 });
  },
};
