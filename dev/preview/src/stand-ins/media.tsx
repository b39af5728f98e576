import { downscalePhoto, encodePhoto, pickFile } from '@business-travel/mobile/src/adapters/expo-media';
import type {
  CameraViewProps,
  MediaPicker,
  PdfViewProps,
  Sharing,
} from '@business-travel/mobile/src/ports/media';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';

const FILL_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
  objectFit: 'cover',
} as const;

export const mediaPicker: MediaPicker = {
  pickFile,
  downscalePhoto,
  encodePhoto,
  async pickPhotos(maxCount) {
    const { assets } = await getDocumentAsync({ type: 'image/*', multiple: maxCount > 1, base64: false });
    return (assets ?? []).slice(0, maxCount).map(({ uri }) => uri);
  },
  /** Crops to the centre, without asking. */
  async cropPhoto(uri, size) {
    const image = await ImageManipulator.manipulate(uri).renderAsync();
    const scale = Math.min(image.width / size.width, image.height / size.height);
    const [width, height] = [size.width * scale, size.height * scale];
    const area = { width, height, originX: (image.width - width) / 2, originY: (image.height - height) / 2 };
    const croppedImage = await ImageManipulator.manipulate(uri).crop(area).resize(size).renderAsync();
    return (await croppedImage.saveAsync()).uri;
  },
};

function saveAsDownload(href: string, download: string): Promise<void> {
  Object.assign(document.createElement('a'), { href, download }).click();
  return Promise.resolve();
}

export const sharing: Sharing = {
  shareFile: ({ uri, fileName }) => saveAsDownload(uri, fileName),
  shareText: (text) => saveAsDownload(URL.createObjectURL(new Blob([text])), 'shared-text.txt'),
};

export function BrowserPdfView({ uri }: PdfViewProps): ReactElement {
  return <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={FILL_STYLE} />;
}

export function BrowserCameraView({ isActive, onError, ref }: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportFailure = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) return;
    const stream = navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } }).then(
      (openedStream) => (video.srcObject = openedStream),
      () => reportFailure(),
    );
    return () =>
      void stream.then((openedStream) => openedStream?.getTracks().forEach((track) => track.stop()));
  }, [isActive]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const video = videoRef.current;
      if (!video) throw new Error('The camera view is not mounted');
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      canvas.getContext('2d')?.drawImage(video, 0, 0);
      return URL.createObjectURL(await canvas.convertToBlob());
    },
  }));

  return <video ref={videoRef} autoPlay muted playsInline style={FILL_STYLE} />;
}
