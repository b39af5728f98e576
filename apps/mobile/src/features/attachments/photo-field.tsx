import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import {
  Card,
  createThemedStyles,
  Icon,
  IconTile,
  ListRow,
  MIN_TARGET_SIZE,
  radius,
  spacing,
  Spinner,
  Touchable,
} from '../../ui';
import { AttachmentImage } from './attachment-image';
import { PhotoViewer } from './photo-viewer';
import type { PhotoList } from './use-photo-list';
import { usePhotoPicker } from './use-photo-picker';

interface PhotoFieldProps {
  photos: PhotoList;
  maxCount: number;
  viewerTitle: string;
  addLabel: string;
  isPickerInitiallyOpen?: boolean;
}

/** A form's photos: thumbnails that open the viewer, and a row that adds more. */
export function PhotoField({
  photos,
  maxCount,
  viewerTitle,
  addLabel,
  isPickerInitiallyOpen,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation('journal');
  const styles = useStyles();
  const { files, isStoring } = photos;
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const picker = usePhotoPicker({
    title: addLabel,
    maxCount: maxCount - files.length,
    isInitiallyOpen: isPickerInitiallyOpen,
    onPick: photos.addPhotos,
  });

  function openViewer(index: number): void {
    Keyboard.dismiss();
    setViewedIndex(index);
  }

  return (
    <Card style={styles.card}>
      {files.length > 0 && (
        <View style={styles.thumbnails}>
          {files.map((file, index) => {
            const label = t('photos.position', { number: index + 1, total: files.length });
            return (
              <View key={file.id}>
                <Touchable aria-label={label} onPress={() => openViewer(index)}>
                  <AttachmentImage file={file} accessibilityLabel={label} style={styles.thumbnail} />
                </Touchable>
                <Touchable
                  aria-label={t('photos.remove', { number: index + 1 })}
                  onPress={() => photos.removePhoto(file)}
                  style={styles.removeTarget}
                >
                  <View style={styles.removeBadge}>
                    <Icon icon={X} size={15} />
                  </View>
                </Touchable>
              </View>
            );
          })}
        </View>
      )}
      {files.length < maxCount && (
        <ListRow
          leading={<IconTile icon={Camera} tone="accent" />}
          title={addLabel}
          titleColor="accent"
          trailing={isStoring ? <Spinner /> : null}
          onPress={isStoring ? undefined : picker.openSourceSheet}
        />
      )}
      {picker.modals}
      {viewedIndex !== null && (
        <PhotoViewer
          title={viewerTitle}
          files={files}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, gap: 0, borderRadius: radius.control },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
  thumbnail: { width: 104, height: 104, borderRadius: radius.tile },
  removeTarget: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeBadge: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.surface },
}));
