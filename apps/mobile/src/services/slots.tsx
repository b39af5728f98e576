import type { Rejection } from '@business-travel/domain/sync';
import type {
  Segment,
  SegmentDraft,
  TimelineDay,
  TimelineEvent,
  TripPlan,
} from '@business-travel/domain/trips';
import { createElement, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useAppServices } from './contexts';

interface PlanProps {
  plan: TripPlan;
}

/** The positions where one feature shows components of others without importing them. */
export interface SlotProps {
  /** Mounted while the signed-in navigator is. For effects that navigate. */
  accountEffect: object;
  /** A `MainTabButton` in the tab bar. */
  mainTab: { selectedRouteName: string | undefined; onSelect: (routeName: string) => void };
  /** Under the sign-in button. */
  signInOption: { email: string };
  /** First on Trips. */
  tripListAlert: object;
  /** On Trips, under the next-event card. */
  tripListNotice: object;
  /** The lower half of the next-event card. The last feature that provides it wins. */
  nextEventSummary: PlanProps;
  /** On Trips, above the other trips. */
  nextEventDetails: PlanProps;
  /** A chip at the end of a row on Trips. */
  tripRowBadge: PlanProps;
  /** A chip in the header of trip detail. */
  tripBadge: PlanProps;
  /** Above the timeline. */
  tripNotice: PlanProps;
  /** Under the timeline. */
  tripSection: PlanProps;
  /** Beside "Add to trip". */
  tripFooterButton: PlanProps;
  /** A `MenuItem`. It unmounts before its action runs. */
  tripMenuItem: PlanProps;
  /** At the end of a day's heading. */
  timelineDayAccessory: PlanProps & { day: TimelineDay };
  /** Replaces the timeline row of a flight. The last feature that provides it wins. */
  flightTimelineRow: PlanProps & { event: TimelineEvent };
  /** Under a timeline row. */
  timelineEventNote: PlanProps & { event: TimelineEvent };
  /** Replaces the detail screen of a flight. The last feature that provides it wins. */
  flightScreen: PlanProps & { segment: Segment };
  /** In the segment form, under the first field. It can fill in the draft. */
  segmentFormAssistant: { draft: SegmentDraft; onChangeDraft: (draft: SegmentDraft) => void };
  /** In the footer of a flight, beside "Check in". */
  flightFooterButton: PlanProps & { segment: Segment; departureGate: string | null };
  /** Covers the globe of segment detail. */
  segmentPicture: { segment: Segment };
  /** The main button of every segment type except a flight. */
  segmentFooter: { segment: Segment };
  /** On segment detail, under the times. */
  segmentSection: PlanProps & { segment: Segment };
  /** Describes a rejected record and offers to fix it. Renders nothing for another feature's table. */
  rejectedRecord: { rejection: Rejection };
  settingsSection: object;
  /** A `ListRow` under "Data" in Settings. */
  settingsDataRow: object;
}

/** In the order of the feature list. */
function useSlotComponents<TName extends keyof SlotProps>(name: TName): ComponentType<SlotProps[TName]>[] {
  return useAppServices().features.flatMap((feature) => {
    const component: ComponentType<SlotProps[TName]> | undefined = feature.slots?.[name];
    return component ? [component] : [];
  });
}

interface SlotReference<TName extends keyof SlotProps> {
  name: TName;
  props: SlotProps[TName];
}

/** Renders the last component that a feature provides for `name`, or else `defaultComponent`. */
export function Override<TName extends keyof SlotProps>({
  name,
  props,
  defaultComponent,
}: SlotReference<TName> & { defaultComponent: ComponentType<SlotProps[TName]> }): ReactNode {
  return createElement(useSlotComponents(name).at(-1) ?? defaultComponent, props);
}

/** One element for each component that features provide for `name`, for a parent that counts its children. */
export function useSlotElements<TName extends keyof SlotProps>({
  name,
  props,
}: SlotReference<TName>): ReactElement[] {
  return useSlotComponents(name).map((component, index) =>
    createElement(component, { ...props, key: index }),
  );
}

/** Renders every component that features provide for `name`. */
export function Slot<TName extends keyof SlotProps>(reference: SlotReference<TName>): ReactNode {
  return useSlotElements(reference);
}
