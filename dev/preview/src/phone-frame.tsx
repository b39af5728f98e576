import type { LayoutDirection } from '@business-travel/mobile/src/ports/layout-direction';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import './phone-frame.css';

const useDirection = create<{ dir: 'ltr' | 'rtl' }>(() => ({ dir: 'ltr' }));

export const layoutDirection: LayoutDirection = {
  applyDirection(dir) {
    document.documentElement.dir = dir;
    useDirection.setState({ dir });
    return Promise.resolve();
  },
};

/** react-native-web reads the direction from the `dir` prop of an enclosing view. */
export function PhoneFrame({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View {...useDirection()} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
