import { addDays } from '@business-travel/domain/time';
import { minBy } from 'es-toolkit';
import { joinLocal } from '../parsed-segment';
import { filterKeywords } from '../tag/keywords';
import { getDistance, listSpansNear, overlapsAny } from '../tag/spans';
import { findStationTags, joinCompoundNames } from '../tag/stations';
import type { TaggedText } from '../tag/tag-text';
import { findTrainTags, type TrainTag } from '../tag/train-numbers';
import type { Booking } from './booking';
import { findDepartureDates } from './leg-dates';
import { addPlaceRoles, getLegSpan, isTravelRole, listSchedules, MAX_PLACE_DISTANCE, type Leg } from './legs';
import { findTrainLegs } from './train-legs';

const RAIL_TOPICS = ['train', 'railDetail', 'station'] as const;
const OTHER_TOPICS = ['flight', 'hotel', 'nights', 'checkOut', 'car', 'pickUp', 'otherTopic'] as const;
const MAX_TOPIC_DISTANCE = 800;
const MAX_OTHER_TOPIC_DISTANCE = 60;
const MAX_TRAIN_DISTANCE = 250;

function findTrainName(trains: TrainTag[], legs: Leg[], leg: Leg): string | undefined {
  if (trains.length === legs.length) return trains[legs.indexOf(leg)]?.name;
  return minBy(listSpansNear(trains, getLegSpan(leg), MAX_TRAIN_DISTANCE), (train) =>
    getDistance(train, leg.departure),
  )?.name;
}

/** A heading that repeats a journey's first departure, with its last arrival or with none. */
function isSummary({ segment }: Booking, bookings: Booking[]): boolean {
  const { startLocal, endLocal } = segment;
  const others = bookings
    .map((booking) => booking.segment)
    .filter((other) => other !== segment && other.endLocal);
  if (!endLocal) return others.length > 0;
  return (
    others.some((other) => other.startLocal === startLocal && other.endLocal !== endLocal) &&
    others.some((other) => other.endLocal === endLocal && other.startLocal !== startLocal)
  );
}

/** Pairs the times that no other booking uses, where the text around them is about trains. */
export function assembleTrains(tagged: TaggedText, otherBookings: Booking[]): Booking[] {
  const trains = findTrainTags(tagged);
  // "Outbound" suggests a train only where it cannot refer to a flight.
  const railTopics = otherBookings.length > 0 ? RAIL_TOPICS : ([...RAIL_TOPICS, 'journey'] as const);
  const departures = listSchedules(tagged).filter((time) => {
    if (overlapsAny(otherBookings, time) || !isTravelRole(time.role)) return false;
    if (listSpansNear(trains, time, MAX_TRAIN_DISTANCE).length > 0) return true;
    if (
      filterKeywords(listSpansNear(tagged.keywords, time, MAX_OTHER_TOPIC_DISTANCE), 'otherTopic').length > 0
    )
      return false;
    const keywords = listSpansNear(tagged.keywords, time, MAX_TOPIC_DISTANCE);
    return filterKeywords(keywords, ...railTopics).length > filterKeywords(keywords, ...OTHER_TOPICS).length;
  });
  if (departures.length === 0) return [];

  const words = tagged.words.filter(
    (word) =>
      listSpansNear(departures, word, MAX_PLACE_DISTANCE).length > 0 && !overlapsAny(otherBookings, word),
  );
  const stations = addPlaceRoles(tagged, joinCompoundNames(tagged, findStationTags(tagged, words, trains)));
  const scheduleGroups = departures.map(({ schedules }) => schedules);
  // A ticket without an arrival time is recognizable by its train number only.
  const legs = findTrainLegs(tagged, scheduleGroups, stations).filter(({ arrival }) => arrival ?? trains[0]);
  const dates = findDepartureDates(
    tagged,
    legs,
    (previous, leg) => previous.destination.name === leg.origin.name,
  );
  const bookings = legs.map((leg, index): Booking => {
    const date = dates[index];
    return {
      ...getLegSpan(leg),
      anchor: leg.departure,
      score: leg.score,
      segment: {
        type: 'rail',
        name: findTrainName(trains, legs, leg),
        depStation: leg.origin.name,
        arrStation: leg.destination.name,
        startLocal: joinLocal(date, leg.departure.time),
        endLocal: date && leg.arrival && joinLocal(addDays(date, leg.dayOffset), leg.arrival.time),
      },
    };
  });
  return bookings.filter((booking) => !isSummary(booking, bookings));
}
