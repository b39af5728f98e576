import { POSTCARD_ASPECT_RATIO, type PostcardFrame } from '@business-travel/domain/postcards';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { G, Path, Rect, Svg } from 'react-native-svg';

/** Lengths are in percent of the postcard's width. The colours are the same in both themes. */
export interface FrameStyle {
  paperColor: string;
  inkColor: string;
  stampColor: string;
  /** A translucent layer over the photo. */
  photoTint: string;
  horizontalPadding: number;
  verticalPadding: number;
}

export const FRAME_STYLES: Record<PostcardFrame, FrameStyle> = {
  airmail: {
    paperColor: '#FFFDF7',
    inkColor: '#0C1424',
    stampColor: '#1F55E0',
    photoTint: 'transparent',
    horizontalPadding: 5,
    verticalPadding: 5,
  },
  classic: {
    paperColor: '#FFFFFF',
    inkColor: '#0C1424',
    stampColor: '#C01F2B',
    photoTint: 'transparent',
    horizontalPadding: 4,
    verticalPadding: 4,
  },
  film: {
    paperColor: '#14120A',
    inkColor: '#FFF6E0',
    stampColor: '#FFB547',
    photoTint: 'transparent',
    horizontalPadding: 9,
    verticalPadding: 4,
  },
  vintage: {
    paperColor: '#EBDCB8',
    inkColor: '#4A3018',
    stampColor: '#8A3324',
    photoTint: '#C8964645',
    horizontalPadding: 7,
    verticalPadding: 7,
  },
};

const WIDTH = 100;
const HEIGHT = WIDTH / POSTCARD_ASPECT_RATIO;

function getInsetRect(inset: number): { x: number; y: number; width: number; height: number } {
  return { x: inset, y: inset, width: WIDTH - 2 * inset, height: HEIGHT - 2 * inset };
}

function getStripesPath(offset: number): string {
  return range(offset, WIDTH + HEIGHT, 16)
    .map((x) => `M${x} 0h4l${-HEIGHT} ${HEIGHT}h-4z`)
    .join('');
}

const DECORATIONS: Record<PostcardFrame, ReactElement> = {
  airmail: (
    <G>
      <Path d={getStripesPath(0)} fill="#C01F2B" />
      <Path d={getStripesPath(8)} fill="#1F55E0" />
      <Rect {...getInsetRect(2.2)} fill={FRAME_STYLES.airmail.paperColor} />
    </G>
  ),
  classic: <Rect {...getInsetRect(1.8)} fill="none" stroke="#D5DAE5" strokeWidth={0.25} />,
  film: (
    <G fill="#F2EAD3">
      {range(12).flatMap((row) =>
        [2.5, 93.5].map((x) => (
          <Rect key={`${x}/${row}`} x={x} y={2.2 + row * 7.5} width={4} height={3} rx={0.7} />
        )),
      )}
    </G>
  ),
  vintage: (
    <G fill="none" stroke="#8A6A3C">
      <Rect {...getInsetRect(2.2)} rx={2.5} strokeWidth={0.7} />
      <Rect
        {...getInsetRect(3.9)}
        rx={1.2}
        strokeWidth={0.5}
        strokeDasharray="0.1 1.4"
        strokeLinecap="round"
      />
    </G>
  ),
};

/** Fills its parent, which must have the postcard's aspect ratio. */
export function FrameDecoration({ frame }: { frame: PostcardFrame }): ReactElement {
  return (
    <Svg
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      width="100%"
      height="100%"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Rect {...getInsetRect(0)} fill={FRAME_STYLES[frame].paperColor} />
      {DECORATIONS[frame]}
    </Svg>
  );
}
