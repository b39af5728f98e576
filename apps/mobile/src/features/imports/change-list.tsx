import { listChangedFields, type ChangedField } from '@business-travel/domain/imports';
import {
  formatFlightDesignator,
  type DraftEndpoint,
  type SegmentDraft,
  type SegmentType,
} from '@business-travel/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails, useFormatter } from '../../i18n';
import { createThemedStyles, radius, spacing, Text } from '../../ui';
import { useSegmentText } from '../trips';

const NO_VALUE = '–';

function useFieldLabels(type: SegmentType): Record<ChangedField, string> {
  const { t } = useTranslation(['imports', 'trips']);
  const { formatEdgeName } = useSegmentText();
  const [start, end] = [formatEdgeName(type, 'start'), formatEdgeName(type, 'end')];
  return {
    status: t('fields.status'),
    flightNumber: t('trips:fields.titles.flight'),
    title: t(`trips:types.${type}`),
    start,
    end,
    startPlace: type === 'hotel' ? t('fields.place') : joinDetails(start, t('fields.place')),
    endPlace: joinDetails(end, t('fields.place')),
    startTerminal: t('fields.departureTerminal'),
    endTerminal: t('fields.arrivalTerminal'),
    operator: t('fields.operator'),
    seat: t('trips:fields.seat'),
    confirmationCode: t('trips:fields.confirmationCode'),
    phoneNumber: t('trips:fields.phoneNumber'),
    price: t('trips:fields.price'),
    notes: t('trips:fields.notes'),
  };
}

/** A date appears only where it differs from that of `other`. */
function useFieldValues(draft: SegmentDraft, other: SegmentDraft): Record<ChangedField, string | null> {
  const { start, end, priceMinorUnits, priceCurrency, operatingCarrierCode } = draft;
  const { t } = useTranslation('imports');
  const { formatDate, formatTime, formatMoney } = useFormatter();

  function formatSchedule({ date, time }: DraftEndpoint, otherEndpoint: DraftEndpoint): string {
    return joinDetails(
      date && date !== otherEndpoint.date ? formatDate(date) : null,
      time && formatTime(time),
    );
  }

  return {
    status: t(draft.isCancelled ? 'review.kinds.cancelled' : 'fields.confirmed'),
    flightNumber: formatFlightDesignator(draft.carrierCode, draft.flightNumber),
    title: draft.title,
    start: formatSchedule(start, other.start),
    end: formatSchedule(end, other.end),
    startPlace: joinDetails(start.name, start.address, start.city?.name),
    endPlace: joinDetails(end.name, end.address, end.city?.name),
    startTerminal: start.terminal,
    endTerminal: end.terminal,
    operator:
      formatFlightDesignator(operatingCarrierCode, draft.operatingFlightNumber) ?? operatingCarrierCode,
    seat: draft.seat,
    confirmationCode: draft.confirmationCode,
    phoneNumber: draft.phoneNumber,
    price: priceMinorUnits !== null && priceCurrency ? formatMoney(priceMinorUnits, priceCurrency) : null,
    notes: draft.notes,
  };
}

/** The old and the new value of each field that differs. */
export function ChangeList({
  previous,
  current,
}: {
  previous: SegmentDraft;
  current: SegmentDraft;
}): ReactElement {
  const { t } = useTranslation('imports');
  const styles = useStyles();
  const labels = useFieldLabels(current.type);
  const previousValues = useFieldValues(previous, current);
  const currentValues = useFieldValues(current, previous);
  return (
    <View style={styles.list}>
      {listChangedFields(previous, current).map((field) => (
        <View key={field} style={styles.row}>
          <Text variant="caption">{labels[field]}</Text>
          <View style={styles.values}>
            {Boolean(previousValues[field]) && (
              <Text
                variant="caption"
                color="textSecondary"
                isStruckThrough
                accessibilityLabel={t('review.previousValue', { value: previousValues[field] })}
              >
                {previousValues[field]}
              </Text>
            )}
            <Text variant="captionStrong" color="warning">
              {currentValues[field] || NO_VALUE}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  values: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.sm },
}));
