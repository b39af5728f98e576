import { selectionAsync } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { getTint, MIN_TARGET_SIZE, radius, spacing, type Tone } from './tokens';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Chip({ label, tone = 'textSecondary', icon }: ChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: getTint(colors[tone]) }]}>
      {icon && <Icon icon={icon} color={tone} size={15} />}
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </View>
  );
}

export function ChipButton({ onPress, ...chipProps }: ChipProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Chip {...chipProps} />
    </Touchable>
  );
}

interface ChoiceChipProps {
  label: string;
  icon?: IconComponent;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceChip({ label, icon, isSelected, onPress }: ChoiceChipProps): ReactElement {
  function selectChip(): void {
    void selectionAsync();
    onPress();
  }

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={selectChip} style={styles.target}>
      <Chip label={label} tone={isSelected ? 'accent' : 'textSecondary'} icon={isSelected ? Check : icon} />
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 11,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
  target: {
    paddingVertical: spacing.xxs,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
