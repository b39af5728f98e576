import { GUIDE_SECTIONS, type GuideSection } from '@business-travel/domain/guides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, MIN_TARGET_SIZE, radius, spacing, Text, Touchable } from '../../ui';

interface SectionSwitchProps {
  selectedSection: GuideSection;
  onSelect: (section: GuideSection) => void;
}

export function SectionSwitch({ selectedSection, onSelect }: SectionSwitchProps): ReactElement {
  const { t } = useTranslation('guides');
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {GUIDE_SECTIONS.map((section) => {
        const isSelected = section === selectedSection;
        return (
          <Touchable
            key={section}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(section)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text variant="captionStrong" color={isSelected ? 'accent' : 'text'} isCentered>
              {t(`sections.${section}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
  },
  selectedTab: { backgroundColor: colors.surface },
}));
