import type { ItineraryStop, Transfer } from '@business-travel/domain/guides';
import { MINUTE_MS } from '@business-travel/domain/time';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails, useFormatter } from '../../../i18n';
import { createThemedStyles, Icon, MIN_TARGET_SIZE, spacing, Text, Touchable } from '../../../ui';
import { StopNumber } from './day-map';
import { useItineraryText } from './use-itinerary-text';

interface StopRowProps {
  stop: ItineraryStop;
  index: number;
  timeZone: string;
  isSelected: boolean;
  onOpen: () => void;
  /** Without it, the row has no checkbox. */
  onToggle?: () => void;
}

const MIN_SHOWN_BREAK_MS = 45 * MINUTE_MS;

function TransferRow({
  transfer: { mode, durationMs },
  freeMs,
}: {
  transfer: Transfer;
  freeMs: number;
}): ReactElement {
  const { t } = useTranslation('guides');
  const { formatDuration } = useFormatter();
  const styles = useStyles();
  return (
    <View style={styles.transfer}>
      <View style={styles.transferIcon}>
        <Icon icon={mode === 'walk' ? Footprints : CarTaxiFront} color="textSecondary" size={14} />
      </View>
      <Text variant="caption" color="textSecondary" style={styles.transferText}>
        {joinDetails(
          t(`plan.${mode}`, { amount: formatDuration(durationMs) }),
          freeMs >= MIN_SHOWN_BREAK_MS && t('plan.break', { amount: formatDuration(freeMs) }),
        )}
      </Text>
      <View style={styles.separator} />
    </View>
  );
}

export function StopRow({ stop, index, timeZone, isSelected, onOpen, onToggle }: StopRowProps): ReactElement {
  const { t } = useTranslation('guides');
  const { formatInterval } = useItineraryText();
  const styles = useStyles();
  return (
    <>
      {stop.transfer && <TransferRow transfer={stop.transfer} freeMs={stop.precedingFreeMs} />}
      <View style={styles.row}>
        <Touchable onPress={onOpen} style={styles.place}>
          <StopNumber index={index} />
          <View style={styles.text}>
            <Text variant="headline" color={isSelected ? 'text' : 'textSecondary'}>
              {stop.place.name}
            </Text>
            <Text variant="caption" color={stop.kind === 'sight' ? 'textSecondary' : 'meeting'}>
              {joinDetails(formatInterval(stop, timeZone), stop.kind !== 'sight' && t(`plan.${stop.kind}`))}
            </Text>
          </View>
        </Touchable>
        {onToggle && (
          <Touchable
            role="checkbox"
            aria-checked={isSelected}
            aria-label={stop.place.name}
            onPress={onToggle}
            style={styles.checkbox}
          >
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'accent' : 'textSecondary'}
              size={24}
            />
          </Touchable>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', paddingStart: spacing.lg, paddingEnd: spacing.sm },
  place: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  checkbox: { width: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  transfer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  transferIcon: { width: 28, alignItems: 'center' },
  transferText: { flexShrink: 1 },
  separator: { flex: 1, height: 1, backgroundColor: colors.border },
}));
