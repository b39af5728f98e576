import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, type ListRowProps } from './list-row';
import { ModalScreen } from './modal-screen';
import { SearchField } from './search-field';
import { SectionList } from './section-list';
import { spacing } from './tokens';

export interface SearchModalProps<TItem> {
  title: string;
  searchLabel: string;
  query: string;
  autoFocus?: boolean;
  items: TItem[];
  getItemKey: (item: TItem) => string;
  getRowProps: (item: TItem) => ListRowProps;
  /** Above the rows. */
  header?: ReactNode;
  /** Replaces the rows while `items` is empty. */
  emptyState?: ReactNode;
  onChangeQuery: (query: string) => void;
  onEndReached?: () => void;
  onSelect: (item: TItem) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/** A full-screen list under a search field. It is open for as long as it is mounted. */
export function SearchModal<TItem>({
  title,
  searchLabel,
  query,
  autoFocus,
  items,
  getRowProps,
  emptyState,
  onChangeQuery,
  onSelect,
  onClose,
  ...listProps
}: SearchModalProps<TItem>): ReactElement {
  function selectItem(item: TItem): void {
    onSelect(item);
    onClose();
  }

  return (
    <ModalScreen title={title} onClose={onClose}>
      <View style={styles.search}>
        <SearchField label={searchLabel} query={query} onChangeQuery={onChangeQuery} autoFocus={autoFocus} />
      </View>
      <SectionList
        // A new query starts at the top.
        key={query}
        {...listProps}
        sections={[{ key: 'items', items }]}
        renderItem={(item) => (
          <ListRow trailing={null} {...getRowProps(item)} onPress={() => selectItem(item)} />
        )}
        footer={items.length === 0 && <View>{emptyState}</View>}
      />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
