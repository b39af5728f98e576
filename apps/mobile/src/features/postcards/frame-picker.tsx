import { POSTCARD_FRAMES, type PostcardFrame } from '@business-travel/domain/postcards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, MAX_FONT_SCALES, spacing, Text, Touchable } from '../../ui';
import { PostcardCanvas, type Postcard } from './postcard-canvas';

/** The selection ring and its gap, on both sides. */
const THUMBNAIL_MARGIN = 14;

interface FramePickerProps {
  postcard: Postcard;
  width: number;
  onSelect: (frame: PostcardFrame) => void;
}

export function FramePicker({ postcard, width, onSelect }: FramePickerProps): ReactElement {
  const { t } = useTranslation('postcards');
  const styles = useStyles();
  const blankPostcard = { ...postcard, message: '', place: { ...postcard.place, placeName: null } };
  return (
    <View role="radiogroup" style={styles.row}>
      {POSTCARD_FRAMES.map((frame) => {
        const isSelected = frame === postcard.frame;
        return (
          <Touchable
            key={frame}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(frame)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <PostcardCanvas
                postcard={{ ...blankPostcard, frame }}
                width={width / POSTCARD_FRAMES.length - THUMBNAIL_MARGIN}
              />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'accent' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
              isCentered
            >
              {t(`frames.${frame}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  option: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  ring: { padding: 3, borderWidth: 2, borderRadius: spacing.sm, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent },
}));
