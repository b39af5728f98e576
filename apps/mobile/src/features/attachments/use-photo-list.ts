import type { AttachmentFile } from '@business-travel/domain/attachments';
import { xorBy } from 'es-toolkit';
import { useState } from 'react';
import { reportError } from '../../report-error';
import { useAccountServices } from '../../services';
import { useAction } from '../../ui';
import { discardDraftFiles, storeDraftPhoto } from './attachment-files';

export interface PhotoList {
  files: AttachmentFile[];
  hasChanges: boolean;
  /** A form must not save while this is true, or it would miss a photo. */
  isStoring: boolean;
  addPhotos: (uris: string[]) => void;
  removePhoto: (file: AttachmentFile) => void;
}

/** The state of a `PhotoField`. A photo that cannot be stored shows a toast and leaves the rest of the form intact. */
export function usePhotoList(initialFiles: AttachmentFile[]): PhotoList {
  const account = useAccountServices();
  const [files, setFiles] = useState(initialFiles);

  const addPhotos = useAction(async (uris: string[]) => {
    for (const uri of uris) {
      const file = await storeDraftPhoto(account, uri);
      setFiles((currentFiles) => [...currentFiles, file]);
    }
  });

  function removePhoto(file: AttachmentFile): void {
    setFiles((currentFiles) => currentFiles.filter(({ id }) => id !== file.id));
    discardDraftFiles(account, [file]).catch(reportError);
  }

  return {
    files,
    hasChanges: xorBy(files, initialFiles, ({ id }) => id).length > 0,
    isStoring: addPhotos.state === 'busy',
    addPhotos: addPhotos.runAction,
    removePhoto,
  };
}
