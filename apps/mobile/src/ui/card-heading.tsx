import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { spacing, type ColorName } from './tokens';
import { useIsLargeText } from './use-is-large-text';

interface CardHeadingProps {
  title: string;
  titleColor?: ColorName;
  variant?: 'title' | 'headline';
  /** A string, or nested `Text` elements. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The first line of a card or panel. Unlike `ListRow`, it has no padding. */
export function CardHeading({
  title,
  titleColor,
  variant = 'title',
  subtitle,
  leading,
  trailing,
}: CardHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {leading}
      <View style={[styles.text, useIsLargeText() && styles.largeText]}>
        <Text role="heading" variant={variant} color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  largeText: { minWidth: '78%' },
});
