import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCardItem } from './card';
import { SectionHeader } from './section-header';
import { spacing } from './tokens';

export interface ListSection<TItem> {
  key: string;
  title?: string;
  accessory?: ReactNode;
  items: TItem[];
}

interface SectionListProps<TItem> {
  sections: ListSection<TItem>[];
  getItemKey: (item: TItem) => string;
  renderItem: (item: TItem) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

interface Row<TItem> {
  item: TItem;
  section: ListSection<TItem>;
  index: number;
}

/** A virtualized list that draws each section as a card under its heading. */
export function SectionList<TItem>({
  sections,
  getItemKey,
  renderItem,
  header,
  footer,
  onRefresh,
  onEndReached,
}: SectionListProps<TItem>): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const rows = sections.flatMap((section) => section.items.map((item, index) => ({ item, section, index })));

  function refreshList(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  function renderRow({ item, section, index }: Row<TItem>): ReactElement {
    const isLast = index === section.items.length - 1;
    return (
      <View style={[styles.group, isLast && styles.spaced]}>
        {index === 0 && section.title !== undefined && (
          <SectionHeader title={section.title} accessory={section.accessory} />
        )}
        <ListCardItem isFirst={index === 0} isLast={isLast}>
          {renderItem(item)}
        </ListCardItem>
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={({ item, section }) => `${section.key}/${getItemKey(item)}`}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header ? <View style={[styles.group, styles.spaced]}>{header}</View> : null}
      ListFooterComponent={<View style={styles.group}>{footer}</View>}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={onRefresh && refreshList}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  group: { gap: spacing.md },
  spaced: { paddingBottom: spacing.md },
});
