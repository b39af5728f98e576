import type { View } from 'react-native';

export interface ViewCapture {
  /**
   * Resolves to the temporary URI of a JPEG of `view` at the screen's pixel density, without position metadata.
   * `view` needs `collapsable={false}`, and can be covered by other views.
   */
  captureView(view: View): Promise<string>;
}
