import { AIRPORT_PLACE_KINDS, type AirportPlace, type AirportPlaceKind } from '@business-travel/domain/maps';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useFormatter } from '../../i18n';
import {
  createThemedStyles,
  Icon,
  MIN_TARGET_SIZE,
  radius,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../../ui';
import { MAP_SHADOW } from '../base-map';
import { KIND_STYLES } from './airport-items';

interface KindFiltersProps {
  places: AirportPlace[];
  selectedKinds: AirportPlaceKind[];
  onChange: (kinds: AirportPlaceKind[]) => void;
}

/** One toggle for each kind of place that the airport has. */
export function KindFilters({ places, selectedKinds, onChange }: KindFiltersProps): ReactElement {
  const { t } = useTranslation('maps');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.filters}
      contentContainerStyle={styles.filterRow}
    >
      {AIRPORT_PLACE_KINDS.filter((kind) => places.some((place) => place.kind === kind)).map((kind) => {
        const { icon, tone } = KIND_STYLES[kind];
        const isSelected = selectedKinds.includes(kind);
        const color = isSelected ? 'onAccent' : 'text';
        return (
          <Touchable
            key={kind}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onChange(xor(selectedKinds, [kind]))}
            style={styles.target}
          >
            <View style={[styles.filter, isSelected && { backgroundColor: colors[tone] }]}>
              <Icon icon={icon} color={color} size={15} />
              <Text variant="captionStrong" color={color}>
                {t(`airport.kinds.${kind}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

interface LevelPickerProps {
  levels: number[];
  selectedLevel: number;
  onSelect: (level: number) => void;
}

export function LevelPicker({ levels, selectedLevel, onSelect }: LevelPickerProps): ReactElement {
  const { t } = useTranslation('maps');
  const { formatLeftToRight } = useFormatter();
  const styles = useStyles();
  return (
    <ScrollView
      role="radiogroup"
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
      style={styles.levels}
    >
      {levels.map((level) => (
        <Touchable
          key={level}
          role="radio"
          aria-checked={level === selectedLevel}
          aria-label={t('airport.level', { level })}
          onPress={() => onSelect(level)}
          style={[styles.target, level === selectedLevel && styles.selectedLevel]}
        >
          <Text variant="headline" color={level === selectedLevel ? 'onAccent' : 'text'}>
            {formatLeftToRight(String(level))}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filters: { flexGrow: 0, marginHorizontal: -spacing.lg, marginTop: -spacing.xs },
  filterRow: { gap: 6, paddingHorizontal: spacing.lg },
  filter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 11,
    paddingVertical: 6,
    boxShadow: MAP_SHADOW,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  levels: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.lg,
    maxHeight: '80%',
    boxShadow: MAP_SHADOW,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedLevel: { borderRadius: radius.pill, backgroundColor: colors.accent },
}));
