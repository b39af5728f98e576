import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { spacing } from './tokens';

export function SectionHeader({ title, accessory }: { title: string; accessory?: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="captionStrong" color="textSecondary">
        {title}
      </Text>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
});
