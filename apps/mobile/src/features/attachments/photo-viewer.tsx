import type { AttachmentFile } from '@business-travel/domain/attachments';
import { isRightToLeft } from '@business-travel/domain/locales';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { useLocale } from '../../i18n';
import { useAccountServices } from '../../services';
import { Footer, IconButton, MIN_TARGET_SIZE, ModalScreen, spacing, Text, useAction } from '../../ui';
import { shareAttachment } from './attachment-files';
import { AttachmentImage, useAttachmentUri } from './attachment-image';

interface PhotoViewerProps {
  title: string;
  files: AttachmentFile[];
  initialIndex: number;
  onClose: () => void;
}

function ShareButton({ file, title }: { file: AttachmentFile; title: string }): ReactNode {
  const { t } = useTranslation();
  const account = useAccountServices();
  const sharePhoto = useAction(() => shareAttachment(account, file, title));
  if (!useAttachmentUri(file)) return null;
  return <IconButton icon={Share} accessibilityLabel={t('actions.share')} onPress={sharePhoto.runAction} />;
}

/** Swipe to page; pinch or double-tap to zoom. */
export function PhotoViewer({ title, files, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation('journal');
  const locale = useLocale();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const currentFile = files[index];
  const formatPosition = (fileIndex: number): string =>
    t('photos.position', { number: fileIndex + 1, total: files.length });

  function showAdjacentPhoto(offset: 1 | -1): void {
    galleryRef.current?.setIndex((index + offset + files.length) % files.length);
  }

  return (
    <ModalScreen
      scheme="dark"
      title={title}
      headerActions={currentFile && <ShareButton file={currentFile} title={title} />}
      onClose={onClose}
    >
      {/* A modal is a separate native window, so it needs its own gesture root. */}
      <GestureHandlerRootView
        style={styles.gallery}
        onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
      >
        <Gallery
          ref={galleryRef}
          data={files}
          initialIndex={initialIndex}
          windowSize={3}
          maxScale={4}
          rtl={isRightToLeft(locale)}
          keyExtractor={({ id }) => id}
          onIndexChange={setIndex}
          renderItem={(file, fileIndex) => (
            <AttachmentImage
              file={file}
              accessibilityLabel={formatPosition(fileIndex)}
              contentFit="contain"
              isFullResolution
              style={[styles.photo, size]}
            />
          )}
        />
      </GestureHandlerRootView>
      <Footer>
        <View style={styles.pager}>
          {files.length > 1 && (
            <>
              <IconButton
                icon={ChevronLeft}
                isDirectional
                accessibilityLabel={t('photos.previous')}
                onPress={() => showAdjacentPhoto(-1)}
              />
              <Text color="textSecondary" isTabular>
                {formatPosition(index)}
              </Text>
              <IconButton
                icon={ChevronRight}
                isDirectional
                accessibilityLabel={t('photos.next')}
                onPress={() => showAdjacentPhoto(1)}
              />
            </>
          )}
        </View>
      </Footer>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, overflow: 'hidden' },
  photo: { backgroundColor: 'transparent' },
  pager: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
