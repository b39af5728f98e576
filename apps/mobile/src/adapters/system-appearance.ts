import { Appearance } from 'react-native';
import type { SystemAppearance } from '../ports/system-appearance';

export const systemAppearance: SystemAppearance = {
  applyAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
