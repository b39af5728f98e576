import { isRightToLeft } from '@business-travel/domain/locales';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../i18n';
import { useTheme } from './theme';
import { getTint, radius, type ColorName, type Tone } from './tokens';
import { useIsLargeText } from './use-is-large-text';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  /** Mirrors an arrow or chevron in right-to-left layouts. */
  isDirectional?: boolean;
}

export function Icon({ icon: Glyph, color = 'text', size = 20, isDirectional }: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = isRightToLeft(useLocale()) && isDirectional;
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

/** It only repeats what its row says, so it gives its width to large text. */
export function IconTile({ icon, tone }: { icon: IconComponent; tone: Tone }): ReactNode {
  const { colors } = useTheme();
  if (useIsLargeText()) return null;

  return (
    <View style={[styles.tile, { backgroundColor: getTint(colors[tone]) }]}>
      <Icon icon={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  tile: { width: 40, height: 40, borderRadius: radius.tile, alignItems: 'center', justifyContent: 'center' },
});
