import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCardItem } from './card';
import { SectionHeader } from './section-header';
import { spacing } from './tokens';
import { VirtualList, type ListFrameProps } from './virtual-list';

export interface ListSection<TItem> {
  key: string;
  title?: string;
  items: TItem[];
}

interface SectionListProps<TItem> extends ListFrameProps {
  sections: ListSection<TItem>[];
  getItemKey: (item: TItem) => string;
  renderItem: (item: TItem) => ReactElement;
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
  ...frameProps
}: SectionListProps<TItem>): ReactElement {
  function renderRow({ item, section, index }: Row<TItem>): ReactElement {
    const isLast = index === section.items.length - 1;
    return (
      <View style={[styles.row, isLast && styles.lastRow]}>
        {index === 0 && section.title !== undefined && <SectionHeader title={section.title} />}
        <ListCardItem isFirst={index === 0} isLast={isLast}>
          {renderItem(item)}
        </ListCardItem>
      </View>
    );
  }

  return (
    <VirtualList
      {...frameProps}
      items={sections.flatMap((section) => section.items.map((item, index) => ({ item, section, index })))}
      getItemKey={({ item, section }) => `${section.key}/${getItemKey(item)}`}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.md }, lastRow: { paddingBottom: spacing.md } });
