import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';
import { createThemedStyles } from './theme';
import { MIN_TARGET_SIZE, radius, spacing } from './tokens';

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField({ label, query, onChangeQuery, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon icon={Search} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChangeQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel={t('actions.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minHeight: MIN_TARGET_SIZE },
}));
