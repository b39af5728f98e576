import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { Header } from './header';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { Screen } from './screen';
import { SearchField } from './search-field';
import { SectionList } from './section-list';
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

interface SearchPickerProps<TValue> {
  title: string;
  searchLabel: string;
  searchOptions: (query: string) => PickerOption<TValue>[];
  selectedKey?: string | null;
  onSelect: (value: TValue) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/** A full-screen list with a search field. It is open for as long as it is mounted. */
export function SearchPicker<TValue>({
  title,
  searchLabel,
  searchOptions,
  selectedKey,
  onSelect,
  onClose,
}: SearchPickerProps<TValue>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const options = searchOptions(query);
  const emptyStateKey = query.trim() === '' ? 'startTyping' : 'noMatches';

  function renderOption(option: PickerOption<TValue>): ReactElement {
    return (
      <ListRow
        title={option.title}
        subtitle={option.subtitle}
        leading={
          option.code && (
            <View style={styles.code}>
              <Text variant="bodyStrong">{option.code}</Text>
            </View>
          )
        }
        trailing={option.key === selectedKey && <Icon icon={Check} color="accent" />}
        onPress={() => {
          onSelect(option.value);
          onClose();
        }}
      />
    );
  }

  return (
    <Modal animationType="slide" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Screen>
        <Header title={title} navigation="close" onNavigate={onClose} />
        <View style={styles.search}>
          <SearchField
            label={searchLabel}
            query={query}
            onChangeQuery={setQuery}
            autoFocus={options.length === 0}
          />
        </View>
        <SectionList
          sections={[{ key: 'options', items: options }]}
          getItemKey={(option) => option.key}
          renderItem={renderOption}
          footer={
            options.length === 0 && (
              <EmptyState
                picture={<Halo icon={Search} />}
                title={t(`search.${emptyStateKey}.title`)}
                message={t(`search.${emptyStateKey}.message`)}
              />
            )
          }
        />
      </Screen>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  code: {
    minWidth: 52,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
