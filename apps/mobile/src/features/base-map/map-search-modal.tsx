import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Halo,
  IconTile,
  RowsSkeleton,
  SearchModal,
  type IconComponent,
  type SearchModalProps,
  type Tone,
} from '../../ui';

export interface MapSearchItem {
  key: string;
  title: string;
  subtitle: string | null;
  icon: IconComponent;
  tone: Tone;
}

type MapSearchModalProps<TItem> = Omit<SearchModalProps<TItem>, 'getItemKey' | 'getRowProps'> & {
  isSearching?: boolean;
};

/** A full-screen search over the places of a map. */
export function MapSearchModal<TItem extends MapSearchItem>({
  isSearching,
  ...modalProps
}: MapSearchModalProps<TItem>): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const hasQuery = modalProps.query.trim() !== '';

  const emptyState = (
    <EmptyState
      picture={<Halo icon={Search} />}
      title={t(hasQuery ? 'common:search.noMatches.title' : 'common:search.startTyping.title')}
      message={hasQuery ? t('search.noMatches') : modalProps.searchLabel}
    />
  );

  return (
    <SearchModal
      {...modalProps}
      autoFocus
      getItemKey={({ key }) => key}
      getRowProps={({ title, subtitle, icon, tone }) => ({
        title,
        subtitle,
        leading: <IconTile icon={icon} tone={tone} />,
      })}
      emptyState={isSearching ? <RowsSkeleton /> : emptyState}
    />
  );
}
