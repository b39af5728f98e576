import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { MAX_FONT_SCALES, Text } from './text';
import { createThemedStyles } from './theme';
import { MIN_TARGET_SIZE } from './tokens';
import { Touchable } from './touchable';

interface TabStripProps<TKey> {
  tabs: { key: TKey; label: string; icon: IconComponent }[];
  selectedKey: TKey;
  onSelect: (key: TKey) => void;
}

/** When the labels need more than the screen's width, the unselected tabs show only their icons. */
export function TabStrip<TKey extends string>({
  tabs,
  selectedKey,
  onSelect,
}: TabStripProps<TKey>): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [isCompact, setIsCompact] = useState(false);

  return (
    <View style={styles.strip}>
      <View
        role="tablist"
        style={styles.tabs}
        onLayout={({ nativeEvent }) => setIsCompact(isCompact || nativeEvent.layout.width > width + 1)}
      >
        {tabs.map(({ key, label, icon }) => {
          const isSelected = key === selectedKey;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => onSelect(key)}
              style={styles.tab}
            >
              <View style={[styles.label, isSelected && styles.selectedLabel]}>
                {isCompact && !isSelected ? (
                  <Icon icon={icon} color="textSecondary" size={22} />
                ) : (
                  <Text
                    variant="bodyStrong"
                    color={isSelected ? 'text' : 'textSecondary'}
                    maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
                    style={styles.text}
                  >
                    {label}
                  </Text>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', overflow: 'hidden', borderBottomWidth: 1, borderColor: colors.border },
  tabs: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 10 },
  tab: { minWidth: MIN_TARGET_SIZE, alignItems: 'center', paddingHorizontal: 5 },
  label: { minHeight: 46, justifyContent: 'center', borderBottomWidth: 2, borderColor: 'transparent' },
  selectedLabel: { borderColor: colors.accent },
  text: { fontSize: 14 },
}));
