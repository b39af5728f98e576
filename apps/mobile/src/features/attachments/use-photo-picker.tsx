import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAdapters, usePermission } from '../../services';
import { MenuItem, MenuSheet, useAction } from '../../ui';
import { CameraModal } from './camera-modal';

interface PhotoPickerOptions {
  title: string;
  maxCount: number;
  isInitiallyOpen?: boolean;
  /** Receives at least one temporary URI. */
  onPick: (uris: string[]) => void;
}

export interface PhotoPicker {
  /** `unknown` until the system has answered. A camera that can still be requested is `allowed`. */
  cameraAccess: 'unknown' | 'allowed' | 'denied';
  openSourceSheet: () => void;
  openCamera: () => void;
  openGallery: () => void;
  /** The source sheet and the camera, which the caller renders. */
  modals: ReactNode;
}

function useCameraAccess(): [PhotoPicker['cameraAccess'], requestAccess: () => Promise<boolean>] {
  const { permissions } = useAdapters();
  const { status } = usePermission('camera');
  // After a first refusal, Android still reports the permission as requestable.
  const [wasRefused, setWasRefused] = useState(false);

  async function requestAccess(): Promise<boolean> {
    const isGranted = (await permissions.requestPermission('camera')) === 'granted';
    setWasRefused(!isGranted);
    return isGranted;
  }

  if (status === null) return ['unknown', requestAccess];
  const isDenied = status === 'blocked' || (status === 'requestable' && wasRefused);
  return [isDenied ? 'denied' : 'allowed', requestAccess];
}

export function usePhotoPicker({
  title,
  maxCount,
  isInitiallyOpen,
  onPick,
}: PhotoPickerOptions): PhotoPicker {
  const { t } = useTranslation('journal');
  const { mediaPicker } = useAdapters();
  const [cameraAccess, requestCameraAccess] = useCameraAccess();
  const [openModal, setOpenModal] = useState<'sources' | 'camera' | null>(isInitiallyOpen ? 'sources' : null);

  function finishPicking(uris: string[]): void {
    if (uris.length === 0) return;
    setOpenModal(null);
    onPick(uris);
  }

  function openSourceSheet(): void {
    Keyboard.dismiss();
    setOpenModal('sources');
  }

  const { runAction: openGallery } = useAction(async () =>
    finishPicking(await mediaPicker.pickPhotos(maxCount)),
  );
  const { runAction: openCamera } = useAction(async () =>
    setOpenModal((await requestCameraAccess()) ? 'camera' : 'sources'),
  );

  const modals = (
    <>
      {openModal === 'sources' && (
        <MenuSheet title={title} onClose={() => setOpenModal(null)}>
          {cameraAccess === 'allowed' && (
            <MenuItem icon={Camera} label={t('photos.camera')} onPress={openCamera} />
          )}
          <MenuItem
            icon={Images}
            label={t('photos.gallery')}
            description={cameraAccess === 'denied' ? t('photos.cameraDenied') : undefined}
            onPress={openGallery}
          />
        </MenuSheet>
      )}
      {openModal === 'camera' && (
        <CameraModal
          title={title}
          onCapture={(uri) => finishPicking([uri])}
          onOpenGallery={openGallery}
          onClose={() => setOpenModal(null)}
        />
      )}
    </>
  );
  return { cameraAccess, openSourceSheet, openCamera, openGallery, modals };
}
