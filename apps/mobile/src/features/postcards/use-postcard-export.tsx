import type { AttachmentFile } from '@business-travel/domain/attachments';
import { journalEntriesTable } from '@business-travel/domain/journal';
import { POSTCARD_WIDTH_PX } from '@business-travel/domain/postcards';
import { trimToNull } from '@business-travel/domain/text';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { applyWrites, prepareCreate } from '../../database';
import { useAccountServices } from '../../services';
import { discardDraftFiles, prepareAttachmentWrites, shareAttachment, storeDraftFile } from '../attachments';
import { PostcardCanvas, type Postcard } from './postcard-canvas';

type PhotoStatus = 'loading' | 'loaded' | 'failed';

interface PostcardExport {
  /** The postcard at full resolution. The caller renders it behind an opaque screen. */
  canvas: ReactElement;
  photoStatus: PhotoStatus;
  sharePostcard: () => Promise<void>;
  saveToJournal: (tripId: string) => Promise<void>;
}

/** Captures a separate canvas, because Android would only upscale the pixels of the small preview. */
export function usePostcardExport(postcard: Postcard): PostcardExport {
  const { t } = useTranslation('postcards');
  const account = useAccountServices();
  const { database, adapters } = account;
  const { photoUri } = postcard;
  const canvasRef = useRef<View>(null);
  const [lastLoad, setLastLoad] = useState<{ photoUri: string; status: PhotoStatus } | null>(null);

  async function withCapturedImage(consumeImage: (file: AttachmentFile) => Promise<void>): Promise<void> {
    if (!canvasRef.current) throw new Error('The postcard canvas is not mounted');
    const file = await storeDraftFile(
      account,
      await adapters.viewCapture.captureView(canvasRef.current),
      'image/jpeg',
    );
    await consumeImage(file).finally(() => discardDraftFiles(account, [file]));
  }

  async function createEntry(tripId: string, file: AttachmentFile): Promise<void> {
    const id = database.generateId();
    const fields = {
      ...postcard.place,
      tripId,
      date: postcard.date,
      text: trimToNull(postcard.message),
      postcardFrame: postcard.frame,
      createdAt: adapters.clock.now(),
    };
    await applyWrites(database, [
      prepareCreate(journalEntriesTable, id, fields),
      ...(await prepareAttachmentWrites(database, id, [file])),
    ]);
  }

  return {
    canvas: (
      <View aria-hidden style={styles.hiddenLayer}>
        <PostcardCanvas
          key={photoUri}
          ref={canvasRef}
          postcard={postcard}
          width={Math.ceil(POSTCARD_WIDTH_PX / PixelRatio.get())}
          onPhotoLoad={() => setLastLoad({ photoUri, status: 'loaded' })}
          onPhotoError={() => setLastLoad({ photoUri, status: 'failed' })}
        />
      </View>
    ),
    photoStatus: lastLoad?.photoUri === photoUri ? lastLoad.status : 'loading',
    sharePostcard: () => withCapturedImage((file) => shareAttachment(account, file, t('title'))),
    saveToJournal: (tripId) => withCapturedImage((file) => createEntry(tripId, file)),
  };
}

const styles = StyleSheet.create({
  hiddenLayer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
