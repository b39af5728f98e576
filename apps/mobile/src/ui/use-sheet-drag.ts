import { useEffect, useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const ENTRY_OFFSET = 120;
const MIN_DISMISS_DISTANCE = 80;

function returnToRest(offset: Animated.Value): void {
  Animated.spring(offset, { toValue: 0, speed: 24, bounciness: 0, useNativeDriver: true }).start();
}

/** The vertical offset of a sheet that slides in, and the props of the area that drags it down to close it. */
export function useSheetDrag(onClose: () => void): { offset: Animated.Value; dragProps: ViewProps } {
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));
  const startYRef = useRef(0);
  useEffect(() => returnToRest(offset), [offset]);

  function getDragDistance({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(nativeEvent.pageY - startYRef.current, 0);
  }

  return {
    offset,
    dragProps: {
      onStartShouldSetResponder: () => true,
      onResponderGrant({ nativeEvent }) {
        startYRef.current = nativeEvent.pageY;
      },
      onResponderMove: (event) => offset.setValue(getDragDistance(event)),
      onResponderRelease(event) {
        if (getDragDistance(event) >= MIN_DISMISS_DISTANCE) onClose();
        else returnToRest(offset);
      },
      onResponderTerminate: () => returnToRest(offset),
    },
  };
}
