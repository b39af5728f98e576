import type { AppFeature } from '../../services';
import { startTravelDayWork } from './account-work';
import { ComingEvents } from './coming-events';
import { ConflictNote } from './conflict-banner';
import { HotelGapNotices } from './hotel-gap-notices';
import { NextStepSummary } from './next-step-summary';
import { TravelDayFlightScreen } from './travel-day-flight-screen';

export const travelDayFeature: AppFeature = {
  slots: {
    flightScreen: TravelDayFlightScreen,
    nextEventSummary: NextStepSummary,
    nextEventDetails: ComingEvents,
    timelineEventNote: ConflictNote,
    tripNotice: HotelGapNotices,
  },
  startAccountWork: startTravelDayWork,
};
