import { DATE, DESIGNATOR, ROUTE, STATUS, TIME, type Grammar } from './fields';

const STAY = `${STATUS} (?<city>[A-Z]{3}) (?<startDate>${DATE}) ?- ?(?<endDate>${DATE})`;

const WEEKDAY = '(?:MO|TU|WE|TH|FR|SA|SU)';

/** Galileo, Apollo and Worldspan. TravelSky's display differs only in the position of the weekday. */
export const TRAVELPORT: Grammar = {
  // BA 117 Y 15MAR LHRJFK HK1 2025 #0110 O* E MO
  flight: new RegExp(
    String.raw`^${DESIGNATOR} ?[A-Z]\d? ${WEEKDAY}?(?<startDate>${DATE})(?: ${WEEKDAY})? ${ROUTE}[ *]${STATUS} (?<startTime>${TIME}) ?[#*+-]?(?<endTime>${TIME})\b`,
  ),
  // HHL HL HK1 NYC 15MAR-18MAR 3NT 12345 HILTON MIDTOWN 1A1KRAC-1/CF-3321*
  hotel: new RegExp(String.raw`^HHL [A-Z\d]{2} ${STAY} \d+NT \w+ (?<name>[^/]+?)(?: \d[A-Z\d]{3,}| ?/|$)`),
  // CCR ZE HK1 JFK 15MAR-18MAR ICAR/ARR-1400/DT-1000/CF-H1234*
  car: new RegExp(`^CCR (?<vendor>[A-Z]{2}) ${STAY}`),
  // X7Q2LM/WS LONOU 1A2BWS AG 12345678 01MAR, or 1P- X7Q2LM, or the command RT X7Q2LM
  recordLocator: /^(?:(?=.{6}\/[A-Z\d]{2} .{1,40} AG )|1P- ?|RT )([A-Z\d]{6})\b/m,
};
