import type { IsoDate } from '@business-travel/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { useLocale } from '../../i18n';
import { getIntlFormats } from '../../i18n/intl-formats';
import { radius, useFontStyle } from '../../ui';
import type { FrameStyle } from './frames';

/** Font sizes are fractions of the stamp's diameter. */
const MAX_NAME_FONT_SIZE = 0.14;
const DATE_FONT_SIZE = 0.105;
/** The font size multiplied by the number of capitals that fit on a line. */
const NAME_LINE_WIDTH = 1.1;

interface LocationStampProps {
  placeName: string;
  date: IsoDate;
  frameStyle: FrameStyle;
  diameter: number;
}

/** Fits the longest word on one line, and the whole name on three. */
function getNameFontSize(placeName: string): number {
  const lineLength = Math.max(placeName.length / 2.2, ...placeName.split(/[\s-]/).map((word) => word.length));
  return Math.min(MAX_NAME_FONT_SIZE, NAME_LINE_WIDTH / lineLength);
}

export function LocationStamp({ placeName, date, frameStyle, diameter }: LocationStampProps): ReactElement {
  const { dayMonthYear } = getIntlFormats(useLocale());
  const { fontFamily, fontWeight } = useFontStyle('title');
  const { stampColor, paperColor } = frameStyle;
  const outerRing = {
    width: diameter,
    height: diameter,
    padding: 0.03 * diameter,
    borderWidth: 0.022 * diameter,
    borderColor: stampColor,
    backgroundColor: paperColor,
  };

  function getTextStyle(fontSize: number): TextStyle {
    return { fontFamily, fontWeight, color: stampColor, fontSize: fontSize * diameter, textAlign: 'center' };
  }

  return (
    <View style={[styles.outerRing, outerRing]}>
      <View style={[styles.innerRing, { borderWidth: 0.008 * diameter, borderColor: stampColor }]}>
        <Text allowFontScaling={false} style={getTextStyle(getNameFontSize(placeName))}>
          {placeName.toUpperCase()}
        </Text>
        <Text allowFontScaling={false} style={getTextStyle(DATE_FONT_SIZE)}>
          {dayMonthYear.format(Date.parse(date)).toUpperCase()}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outerRing: { borderRadius: radius.pill, transform: [{ rotate: '9deg' }] },
  innerRing: { flex: 1, justifyContent: 'center', borderRadius: radius.pill },
});
