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
import { useAccountServices } from '../../../services';

export interface PickedPdf {
  documentId: string;
  uri: string;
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

export function usePdfUpload(): PdfUpload {
  const { t } = useTranslation('documents');
  const account = useAccountServices();
  const { fileStore, mediaPicker } = account.adapters;
  const path = getAccountPath(account, 'document-upload.pdf');
  const controllerRef = useRef<AbortController>(null);
  const [transferredBytes, setTransferredBytes] = useState<number | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** The file store reads only its own files, so `operation` runs while a copy of `uri` is at `path`. */
  async function runWithCopy<TResult>(
    uri: string,
    operation: (sizeBytes: number) => Promise<TResult>,
  ): Promise<TResult> {
    try {
      return await operation(await fileStore.importFile(uri, path));
    } finally {
      await fileStore.deleteFile(path);
    }
  }

  async function pickPdf(): Promise<PickedPdf | null> {
    const file = await mediaPicker.pickFile([PDF_MIME_TYPE]);
    if (!file) return null;
    if (file.sizeBytes > MAX_DOCUMENT_BYTES) throw new FileTooLargeError(file.sizeBytes, MAX_DOCUMENT_BYTES);
    return runWithCopy(file.uri, async (sizeBytes) => {
      // Some file providers report no size, so the copy is measured too.
      if (sizeBytes > MAX_DOCUMENT_BYTES) throw new FileTooLargeError(sizeBytes, MAX_DOCUMENT_BYTES);
      if (!hasPdfHeader(await fileStore.readBytes(path))) throw new UserFacingError(t('upload.notPdf'));
      return { documentId: account.database.generateId(), uri: file.uri, name: file.name, sizeBytes };
    });
  }

  async function uploadPdf(
    { documentId, uri }: PickedPdf,
    userId: string,
    fields: DocumentUpload,
  ): Promise<boolean> {
    const controller = new AbortController();
    controllerRef.current = controller;
    const query = new URLSearchParams(Object.entries(fields).filter(([, value]) => value));
    setTransferredBytes(0);
    try {
      await runWithCopy(uri, () =>
        uploadFile(account, {
          apiPath: `company/members/${encodeURIComponent(userId)}/documents/${documentId}?${query}`,
          path,
          signal: controller.signal,
          onProgress: setTransferredBytes,
        }),
      );
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      setTransferredBytes(null);
    }
    return !controller.signal.aborted;
  }

  return { pickPdf, uploadPdf, transferredBytes };
}
