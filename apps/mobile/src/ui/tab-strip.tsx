import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { spacing } from './tokens';
import { Touchable } from './touchable';

interface TabStripProps<TKey> {
  tabs: { key: TKey; label: string }[];
  selectedKey: TKey;
  onSelect: (key: TKey) => void;
}

/** Scrolls sideways when the labels need more than the screen's width. */
export function TabStrip<TKey extends string>({
  tabs,
  selectedKey,
  onSelect,
}: TabStripProps<TKey>): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);

  function revealSelectedTab(): void {
    const isInSecondHalf = tabs.findIndex(({ key }) => key === selectedKey) > tabs.length / 2;
    if (isInSecondHalf) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={revealSelectedTab}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(({ key, label }) => (
          <Touchable
            key={key}
            role="tab"
            aria-selected={key === selectedKey}
            onPress={() => onSelect(key)}
            style={styles.tab}
          >
            <View style={[styles.label, key === selectedKey && styles.selectedLabel]}>
              <Text
                variant="bodyStrong"
                color={key === selectedKey ? 'text' : 'textSecondary'}
                style={styles.text}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { borderBottomWidth: 1, borderColor: colors.border },
  tabs: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: spacing.md },
  tab: { paddingHorizontal: 6 },
  label: { minHeight: 46, justifyContent: 'center', borderBottomWidth: 2, borderColor: 'transparent' },
  selectedLabel: { borderColor: colors.accent },
  text: { fontSize: 14 },
}));
