import { findNextStep } from '@business-travel/domain/travel-day';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentTime, useLocalQuery, type SlotProps } from '../../services';
import { Skeleton, spacing, Touchable } from '../../ui';
import { EventSummary, NextEventSummary } from '../trips';
import { SegmentConflicts } from './conflict-banner';
import { FlightStepSummary } from './flight-step-summary';
import { travelDayQuery } from './queries';

export function NextStepSummary({ plan }: SlotProps['nextEventSummary']): ReactElement {
  const { now } = useCurrentTime();
  const { status, data: day } = useLocalQuery(travelDayQuery, plan.trip.id);
  if (status === 'loading') return <Skeleton height={46} width="70%" />;
  if (!day) return <NextEventSummary plan={plan} />;

  const step = findNextStep(day, now);
  if (!step) return <NextEventSummary plan={{ ...plan, segments: [] }} />;
  const { segment } = step.phase === 'event' ? step.event : step.flight;
  return (
    <Touchable onPress={() => router.push(`/segments/${segment.id}`)} style={styles.summary}>
      {step.phase === 'event' ? (
        <EventSummary event={step.event} />
      ) : (
        <FlightStepSummary step={step} leavePlan={day.leavePlans[segment.id]} />
      )}
      <SegmentConflicts plan={plan} segment={segment} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
