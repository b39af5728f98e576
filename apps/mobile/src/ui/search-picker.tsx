import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './icon';
import { SearchModal, type SearchModalProps } from './search-modal';
import { EmptyState, Halo } from './state-views';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';

export interface PickerOption<TValue> {
  key: string;
  value: TValue;
  title: string;
  subtitle?: string;
  /** An airport or currency code, shown in a tile. */
  code?: string;
}

interface SearchPickerProps<TValue> extends Pick<
  SearchModalProps<TValue>,
  'title' | 'searchLabel' | 'onSelect' | 'onClose'
> {
  searchOptions: (query: string) => PickerOption<TValue>[];
  selectedKey?: string | null;
}

function CodeTile({ code }: { code: string }): ReactElement {
  return (
    <View style={useStyles().code}>
      <Text variant="bodyStrong">{code}</Text>
    </View>
  );
}

/** A `SearchModal` over bundled data. */
export function SearchPicker<TValue>({
  searchOptions,
  selectedKey,
  onSelect,
  ...modalProps
}: SearchPickerProps<TValue>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const options = searchOptions(query);
  const emptyStateKey = query.trim() === '' ? 'startTyping' : 'noMatches';

  return (
    <SearchModal
      {...modalProps}
      query={query}
      autoFocus={options.length === 0}
      items={options}
      getItemKey={({ key }) => key}
      getRowProps={({ key, title, subtitle, code }) => ({
        title,
        subtitle,
        leading: code && <CodeTile code={code} />,
        trailing: key === selectedKey && <Icon icon={Check} color="accent" />,
      })}
      emptyState={
        <EmptyState
          picture={<Halo icon={Search} />}
          title={t(`search.${emptyStateKey}.title`)}
          message={t(`search.${emptyStateKey}.message`)}
        />
      }
      onChangeQuery={setQuery}
      onSelect={({ value }) => onSelect(value)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  code: {
    minWidth: 52,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
