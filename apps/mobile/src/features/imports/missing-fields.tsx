import type { DraftField, DraftIssue, SegmentType } from '@business-travel/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../i18n';
import { Chip, FieldError, spacing } from '../../ui';
import { useSegmentText } from '../trips';

/** Names the fields that the confirmation did not establish, as the edit form labels them. */
export function MissingFields({ type, issues }: { type: SegmentType; issues: DraftIssue[] }): ReactElement {
  const { t } = useTranslation(['trips', 'imports']);
  const { formatEdgeName } = useSegmentText();
  const [start, end] = [formatEdgeName(type, 'start'), formatEdgeName(type, 'end')];
  const place = t(type === 'flight' ? 'fields.airport' : 'fields.city');
  const labels: Record<DraftField, string> = {
    title: t(`fields.titles.${type}`),
    flightNumber: t('fields.titles.flight'),
    startName: joinDetails(start, t('fields.station')),
    startCity: type === 'hotel' ? place : joinDetails(start, place),
    startDate: joinDetails(start, t('fields.date')),
    startTime: joinDetails(start, t('fields.localTime')),
    endName: joinDetails(end, t('fields.station')),
    endCity: joinDetails(end, place),
    endDate: joinDetails(end, t('fields.date')),
    endTime: joinDetails(end, t('fields.localTime')),
  };
  return (
    <View style={styles.section}>
      <FieldError message={t('imports:review.incomplete')} />
      <View style={styles.chips}>
        {issues.map(({ field }) => (
          <Chip key={field} label={labels[field]} tone="danger" />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
