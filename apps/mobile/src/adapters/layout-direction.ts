import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import type { LayoutDirection } from '../ports/layout-direction';

export const layoutDirection: LayoutDirection = {
  async applyDirection(direction) {
    const isRightToLeft = direction === 'rtl';
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    if (I18nManager.isRTL !== isRightToLeft) await reloadAppAsync('The layout direction changed');
  },
};
