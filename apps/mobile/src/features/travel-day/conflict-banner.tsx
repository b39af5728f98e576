import type { Conflict } from '@business-travel/domain/travel-day';
import { toSegmentDraft, type Segment, type TripPlan } from '@business-travel/domain/trips';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n';
import type { SlotProps } from '../../services';
import { Banner, spacing } from '../../ui';
import { useSegmentText } from '../trips';
import { useConflicts } from './queries';

export function ConflictBanner({ conflict }: { conflict: Conflict }): ReactElement {
  const { t } = useTranslation('travel-day');
  const { formatDuration } = useFormatter();
  const { formatService, formatTitle } = useSegmentText();
  const { previous, next, severity, isConnection, availableMs, recommendedMs } = conflict;
  const formatName = (segment: Segment): string =>
    formatService(segment) ?? formatTitle(toSegmentDraft(segment));
  const values = {
    previous: formatName(previous),
    next: formatName(next),
    duration: formatDuration(Math.abs(availableMs)),
    recommended: formatDuration(recommendedMs),
  };
  return (
    <Banner
      icon={TriangleAlert}
      tone={severity === 'tight' ? 'warning' : 'danger'}
      title={t(`conflicts.${isConnection ? 'connection' : 'plan'}.${severity}`)}
      message={availableMs < 0 ? t('conflicts.overlap', values) : t('conflicts.gap', values)}
    />
  );
}

/** Under the timeline row of the segment that the traveller may not reach. */
export function ConflictNote({ plan, event }: SlotProps['timelineEventNote']): ReactNode {
  const conflict = useConflicts(plan).find(({ next }) => next.id === event.segment.id);
  return (
    conflict && (
      <View style={styles.note}>
        <ConflictBanner conflict={conflict} />
      </View>
    )
  );
}

/** The conflicts that lead to or follow from `segment`. */
export function SegmentConflicts({ plan, segment }: { plan: TripPlan; segment: Segment }): ReactNode {
  return useConflicts(plan)
    .filter(({ previous, next }) => previous.id === segment.id || next.id === segment.id)
    .map((conflict) => <ConflictBanner key={conflict.next.id} conflict={conflict} />);
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.md, paddingBottom: spacing.md } });
