import { POSTCARD_ASPECT_RATIO } from '@business-travel/domain/postcards';
import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n';
import { Card, Icon, IconButton, MIN_TARGET_SIZE, spacing, Text, THEMES, Touchable } from '../../ui';
import { AttachmentImage } from '../attachments';
import { getEntryFormHref } from './navigation';
import type { EntryWithPhotos } from './queries';

const MAX_TILE_COUNT = 3;

interface PhotoGridProps extends EntryWithPhotos {
  onOpenPhoto: (index: number) => void;
}

/** One large photo, with up to two small ones beside it. */
function PhotoGrid({ entry, photos, onOpenPhoto }: PhotoGridProps): ReactElement {
  const { t } = useTranslation('journal');
  const { formatLeftToRight } = useFormatter();
  const hiddenCount = photos.length - MAX_TILE_COUNT;
  const isSinglePostcard = entry.postcardFrame !== null && photos.length === 1;

  function renderTile(index: number): ReactNode {
    const photo = photos[index];
    if (!photo) return null;
    const label = t('photos.position', { number: index + 1, total: photos.length });
    return (
      <Touchable aria-label={label} onPress={() => onOpenPhoto(index)} style={styles.tile}>
        <AttachmentImage file={photo} accessibilityLabel={label} style={StyleSheet.absoluteFill} />
        {index === MAX_TILE_COUNT - 1 && hiddenCount > 0 && (
          <View style={styles.overflow}>
            <Text variant="title" style={styles.overflowCount}>
              {formatLeftToRight(`+${hiddenCount}`)}
            </Text>
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View style={isSinglePostcard ? styles.postcard : styles.grid}>
      {renderTile(0)}
      {photos.length > 1 && (
        <View style={styles.sideColumn}>
          {renderTile(1)}
          {renderTile(2)}
        </View>
      )}
    </View>
  );
}

export interface EntryPhoto {
  item: EntryWithPhotos;
  index: number;
}

interface EntryCardProps {
  item: EntryWithPhotos;
  onOpenMenu: (item: EntryWithPhotos) => void;
  onOpenPhoto: (photo: EntryPhoto) => void;
}

export const EntryCard = memo(function EntryCard({
  item,
  onOpenMenu,
  onOpenPhoto,
}: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { entry, photos } = item;
  return (
    <Card style={styles.card}>
      {photos.length > 0 && (
        <View style={entry.postcardFrame !== null && styles.postcardInset}>
          <PhotoGrid {...item} onOpenPhoto={(index) => onOpenPhoto({ item, index })} />
        </View>
      )}
      <View style={styles.heading}>
        <View style={styles.headingText}>
          <Text role="heading" variant="headline">
            {formatDate(entry.date)}
          </Text>
          {entry.placeName !== null && (
            <View style={styles.place}>
              <Icon icon={MapPin} size={13} color="textSecondary" />
              <Text variant="caption" color="textSecondary">
                {entry.placeName}
              </Text>
            </View>
          )}
        </View>
        <IconButton
          icon={Ellipsis}
          variant="plain"
          accessibilityLabel={t('actions.more')}
          onPress={() => onOpenMenu(item)}
        />
      </View>
      {entry.text !== null && (
        <Touchable
          accessibilityHint={t('actions.edit')}
          onPress={() => router.push(getEntryFormHref({ tripId: entry.tripId, entryId: entry.id }))}
          style={styles.body}
        >
          <Text hasOwnDirection style={styles.text}>
            {entry.text}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, marginBottom: spacing.md, overflow: 'hidden' },
  grid: { flexDirection: 'row', gap: spacing.xxs, aspectRatio: 3 / 2 },
  postcard: { aspectRatio: POSTCARD_ASPECT_RATIO },
  postcardInset: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
  tile: { flex: 2 },
  sideColumn: { flex: 1, gap: spacing.xxs },
  overflow: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: THEMES.dark.colors.scrim,
  },
  overflowCount: { color: THEMES.dark.colors.text },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  headingText: { flex: 1, paddingVertical: spacing.xs },
  place: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  body: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  text: { lineHeight: 22 },
});
