import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import {
  EmptyState,
  Halo,
  Header,
  IconTile,
  ListRow,
  ListSkeleton,
  Screen,
  SearchField,
  SectionList,
  spacing,
  type IconComponent,
  type Tone,
} from '../../ui';

export interface MapSearchItem {
  key: string;
  title: string;
  subtitle: string | null;
  icon: IconComponent;
  tone: Tone;
}

interface MapSearchModalProps<TItem> {
  title: string;
  searchLabel: string;
  query: string;
  items: TItem[];
  isSearching?: boolean;
  /** Under the search field. */
  notice?: ReactNode;
  onChangeQuery: (query: string) => void;
  onSelect: (item: TItem) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/** A full-screen search over the places of a map. It is open for as long as it is mounted. */
export function MapSearchModal<TItem extends MapSearchItem>({
  title,
  searchLabel,
  query,
  items,
  isSearching,
  notice,
  onChangeQuery,
  onSelect,
  onClose,
}: MapSearchModalProps<TItem>): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const hasQuery = query.trim() !== '';

  function renderItem(item: TItem): ReactElement {
    return (
      <ListRow
        title={item.title}
        subtitle={item.subtitle}
        leading={<IconTile icon={item.icon} tone={item.tone} />}
        trailing={null}
        onPress={() => {
          onSelect(item);
          onClose();
        }}
      />
    );
  }

  const emptyState = (
    <EmptyState
      picture={<Halo icon={Search} />}
      title={t(hasQuery ? 'common:search.noMatches.title' : 'common:search.startTyping.title')}
      message={hasQuery ? t('search.noMatches') : searchLabel}
    />
  );
  return (
    <Modal animationType="slide" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Screen>
        <Header title={title} navigation="close" onNavigate={onClose} />
        <View style={styles.search}>
          <SearchField label={searchLabel} query={query} onChangeQuery={onChangeQuery} autoFocus />
          {notice}
        </View>
        {items.length === 0 && isSearching ? (
          <ListSkeleton />
        ) : (
          <SectionList
            key={query}
            sections={[{ key: 'items', items }]}
            getItemKey={(item) => item.key}
            renderItem={renderItem}
            footer={items.length === 0 && emptyState}
          />
        )}
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
