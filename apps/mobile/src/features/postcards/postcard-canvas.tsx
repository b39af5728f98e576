import {
  computeMessageLayout,
  POSTCARD_ASPECT_RATIO,
  type PostcardFrame,
} from '@business-travel/domain/postcards';
import type { IsoDate } from '@business-travel/domain/time';
import { Image } from 'expo-image';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { JournalPlace } from '../journal';
import { FRAME_STYLES, FrameDecoration } from './frames';
import { LocationStamp } from './location-stamp';

export const HANDWRITING_FONT_FAMILY = 'Caveat_600SemiBold';

export interface Postcard {
  photoUri: string;
  frame: PostcardFrame;
  message: string;
  place: JournalPlace;
  date: IsoDate;
}

interface PostcardCanvasProps {
  postcard: Postcard;
  width: number;
  ref?: Ref<View>;
  onPhotoLoad?: () => void;
  onPhotoError?: () => void;
}

/** Every length is proportional to `width`, so the thumbnails, the preview and the exported image match. */
export function PostcardCanvas({
  postcard,
  width,
  ref,
  onPhotoLoad,
  onPhotoError,
}: PostcardCanvasProps): ReactElement {
  const { photoUri, frame, place, date } = postcard;
  const unit = width / 100;
  const frameStyle = FRAME_STYLES[frame];
  const message = computeMessageLayout(postcard.message);
  const padding = {
    paddingHorizontal: frameStyle.horizontalPadding * unit,
    paddingVertical: frameStyle.verticalPadding * unit,
  };
  const messageStyle = {
    color: frameStyle.inkColor,
    fontFamily: message.isHandwritten ? HANDWRITING_FONT_FAMILY : undefined,
    fontSize: message.fontSize * unit,
    lineHeight: message.fontSize * unit * (message.isHandwritten ? 1.12 : 1.5),
    writingDirection: message.direction,
    paddingHorizontal: 1.5 * unit,
    paddingTop: 2.5 * unit,
  };
  // The stamp overlaps the photo partly beside a message, and wholly without one.
  const stampMargins =
    message.text === ''
      ? { marginTop: -26 * unit, marginBottom: 2 * unit, marginEnd: 2 * unit }
      : { marginTop: -7 * unit };
  return (
    <View ref={ref} collapsable={false} style={{ width, height: width / POSTCARD_ASPECT_RATIO }}>
      <FrameDecoration frame={frame} />
      <View style={[styles.fill, padding]}>
        <View style={styles.fill}>
          <Image
            source={{ uri: photoUri }}
            aria-hidden
            cachePolicy="memory"
            onDisplay={onPhotoLoad}
            onError={onPhotoError}
            style={styles.fill}
          />
          <View style={[StyleSheet.absoluteFill, { backgroundColor: frameStyle.photoTint }]} />
        </View>
        <View style={styles.caption}>
          <View style={styles.message}>
            {message.text !== '' && (
              <Text allowFontScaling={false} style={messageStyle}>
                {message.text}
              </Text>
            )}
          </View>
          {place.placeName !== null && (
            <View style={stampMargins}>
              <LocationStamp
                placeName={place.placeName}
                date={date}
                frameStyle={frameStyle}
                diameter={24 * unit}
              />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  caption: { flexDirection: 'row' },
  message: { flex: 1, justifyContent: 'center' },
});
