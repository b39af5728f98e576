import type { Ref } from 'react';

export interface PickedFile {
  /** A temporary URI for `FileStore.importFile`. */
  uri: string;
  name: string;
  sizeBytes: number;
  mimeType: string;
}

export interface CropOptions {
  /** The size of the result, in pixels. */
  width: number;
  height: number;
  labels: { title: string; confirm: string; cancel: string };
}

/** Each picking or cropping method resolves to null, or to no URIs, when the user cancels. */
export interface MediaPicker {
  pickFile: (mimeTypes: string[]) => Promise<PickedFile | null>;
  pickPhotos: (maxCount: number) => Promise<string[]>;
  cropPhoto: (uri: string, options: CropOptions) => Promise<string | null>;
  /** Writes an upright JPEG without EXIF data, whose longer side has at most `maxSidePx` pixels. */
  downscalePhoto: (uri: string, maxSidePx: number) => Promise<string>;
  /** Like `downscalePhoto`, but resolves to a `data:` URI. */
  encodePhoto: (uri: string, maxSidePx: number) => Promise<string>;
}

export interface CameraHandle {
  /** Resolves to the temporary URI of the photo. */
  capturePhoto(): Promise<string>;
}

/** The view fills its parent with the back camera's image. */
export interface CameraViewProps {
  isActive: boolean;
  onError: () => void;
  ref?: Ref<CameraHandle>;
}

/** The view fills its parent. */
export interface PdfViewProps {
  /** From `FileStore.getDisplayUri`. */
  uri: string;
  onPageChange: (pageIndex: number, pageCount: number) => void;
  onError: () => void;
}

/** The system share sheet. */
export interface Sharing {
  /** `uri` comes from `FileStore.getDisplayUri`, and `fileName` is the last segment of its path. */
  shareFile(file: { uri: string; fileName: string; mimeType: string }): Promise<void>;
  shareText(text: string): Promise<void>;
}
