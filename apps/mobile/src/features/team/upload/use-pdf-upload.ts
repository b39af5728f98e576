import {
  hasPdfHeader,
  MAX_DOCUMENT_BYTES,
  PDF_MIME_TYPE,
  type DocumentUpload,
} from '@business-travel/domain/documents';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UserFacingError } from '../../../expected-errors';
import { FileTooLargeError, getAccountPath, uploadFile } from '../../../files';
import { reportError } from '../../../report-error';
import { useAccountServices } from '../../../services';

export interface PickedPdf {
  documentId: string;
  name: string;
  sizeBytes: number;
}

interface PdfUpload {
  /** Resolves to null if the user cancels. Rejects for a file that is too large or not a PDF. */
  pickPdf: () => Promise<PickedPdf | null>;
  /** Resolves to false if the screen closed during the upload, which cancels it. */
  uploadPdf: (file: PickedPdf, userId: string, fields: DocumentUpload) => Promise<boolean>;
  /** Null unless an upload is running. */
  transferredBytes: number | null;
}

/** Keeps a copy of the picked file until the screen closes. */
export function usePdfUpload(): PdfUpload {
  const { t } = useTranslation('documents');
  const account = useAccountServices();
  const { fileStore, mediaPicker } = account.adapters;
  const directory = getAccountPath(account, 'document-upload');
  const controllerRef = useRef<AbortController>(null);
  const [transferredBytes, setTransferredBytes] = useState<number | null>(null);

  useEffect(
    () => () => {
      controllerRef.current?.abort();
      fileStore.deleteDirectory(directory).catch(reportError);
    },
    [fileStore, directory],
  );

  async function pickPdf(): Promise<PickedPdf | null> {
    const file = await mediaPicker.pickFile([PDF_MIME_TYPE]);
    if (!file) return null;
    if (file.sizeBytes > MAX_DOCUMENT_BYTES) throw new FileTooLargeError(file.sizeBytes, MAX_DOCUMENT_BYTES);
    const documentId = account.database.generateId();
    const path = `${directory}/${documentId}`;
    // Some file providers report no size, so the copy is measured too.
    const sizeBytes = await fileStore.importFile(file.uri, path);
    if (sizeBytes > MAX_DOCUMENT_BYTES) throw new FileTooLargeError(sizeBytes, MAX_DOCUMENT_BYTES);
    if (!hasPdfHeader(await fileStore.readBytes(path))) throw new UserFacingError(t('upload.notPdf'));
    return { documentId, name: file.name, sizeBytes };
  }

  async function uploadPdf(
    { documentId }: PickedPdf,
    userId: string,
    fields: DocumentUpload,
  ): Promise<boolean> {
    const controller = new AbortController();
    controllerRef.current = controller;
    const query = new URLSearchParams(Object.entries(fields).filter(([, value]) => value));
    setTransferredBytes(0);
    try {
      await uploadFile(account, {
        apiPath: `company/members/${encodeURIComponent(userId)}/documents/${documentId}?${query}`,
        path: `${directory}/${documentId}`,
        signal: controller.signal,
        onProgress: setTransferredBytes,
      });
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      setTransferredBytes(null);
    }
    return !controller.signal.aborted;
  }

  return { pickPdf, uploadPdf, transferredBytes };
}
