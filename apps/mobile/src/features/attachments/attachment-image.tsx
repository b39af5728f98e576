import type { AttachmentFile } from '@business-travel/domain/attachments';
import { Image } from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAccountServices, useDisplayUri } from '../../services';
import { createThemedStyles, Icon } from '../../ui';
import { getAttachmentPath } from './attachment-files';

/** Undefined while loading, and null until the file has been downloaded. */
export function useAttachmentUri(file: AttachmentFile): string | null | undefined {
  return useDisplayUri(getAttachmentPath(useAccountServices(), file));
}

interface AttachmentImageProps {
  file: AttachmentFile;
  accessibilityLabel: string;
  contentFit?: 'cover' | 'contain';
  /** Decodes every pixel, for an image that can be zoomed. */
  isFullResolution?: boolean;
  style: StyleProp<ViewStyle>;
}

export function AttachmentImage({
  file,
  accessibilityLabel,
  contentFit = 'cover',
  isFullResolution = false,
  style,
}: AttachmentImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const uri = useAttachmentUri(file);
  return (
    <View
      accessible
      role="img"
      aria-label={uri === null ? t('files.notDownloaded') : accessibilityLabel}
      style={[styles.frame, style]}
    >
      {uri === null && <Icon icon={CloudDownload} color="textSecondary" size={24} />}
      {typeof uri === 'string' && (
        <Image
          source={{ uri }}
          accessibilityLabel={accessibilityLabel}
          contentFit={contentFit}
          allowDownscaling={!isFullResolution}
          recyclingKey={file.id}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
