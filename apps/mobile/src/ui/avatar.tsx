import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { getTint, radius, type Tone } from './tokens';
import { useIsLargeText } from './use-is-large-text';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, tone = 'accent' }: { name: string; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  if (useIsLargeText()) return null;

  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: getTint(colors[tone]) }]}>
      <Text variant="bodyStrong" color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
