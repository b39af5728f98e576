import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from './tokens';
import { useAction } from './use-action';

export interface ListFrameProps {
  header?: ReactNode;
  /** Fills the height that the rows leave, so an empty state is centred. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

interface VirtualListProps<TItem> extends ListFrameProps {
  items: TItem[];
  getItemKey: (item: TItem) => string;
  renderItem: (item: TItem) => ReactElement;
}

/** The mounted rows cover this many viewport heights. */
const WINDOW_SIZE = 7;

/** It uses `FlatList`, because FlashList 2 crashes when a row reports its layout after the list has shrunk. */
export function VirtualList<TItem>({
  items,
  getItemKey,
  renderItem,
  header,
  footer,
  onRefresh,
  onEndReached,
}: VirtualListProps<TItem>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const refreshList = useAction(async () => onRefresh?.());

  return (
    <FlatList
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        <View style={styles.group}>
          {header}
          {/* Adds a gap only if `header` renders something. */}
          <View />
        </View>
      }
      ListFooterComponent={<>{footer}</>}
      ListFooterComponentStyle={[styles.group, styles.footer]}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: Math.max(bottom, keyboardHeight) + spacing.md },
      ]}
      windowSize={WINDOW_SIZE}
      removeClippedSubviews={false}

      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshing={refreshList.state === 'busy'}
      onRefresh={onRefresh && refreshList.runAction}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  group: { gap: spacing.md },
  footer: { flexGrow: 1 },
});
