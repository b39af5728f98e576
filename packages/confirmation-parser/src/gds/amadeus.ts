import { DATE, DESIGNATOR, ROUTE, STATUS, TIME, type Grammar } from './fields';

/** The check-in time and the terminal can precede the departure time. */
const CHECK_IN = String.raw`(?:${TIME} )?(?:[A-Z\d]{1,2} )?`;

export const AMADEUS: Grammar = {
  // LH 400 Y 15MAR 1*FRAJFK HK1 1010 1 1050 1340 15MAR E LH/X7Q2LM
  flight: new RegExp(
    String.raw`^${DESIGNATOR} ?[A-Z] (?<startDate>${DATE}) \d[ *]${ROUTE} ${STATUS} ${CHECK_IN}(?<startTime>${TIME}) ?(?<endTime>${TIME})\b`,
  ),
  // HHL HL HK1 NYC IN15MAR OUT18MAR 1A1KRAC USD289.00 DLY HILTON MIDTOWN/CF-3321
  hotel: new RegExp(
    String.raw`^H[HT]L [A-Z\d]{2} ${STATUS} (?<city>[A-Z]{3}) (?:IN)?(?<startDate>${DATE})(?: OUT|-)(?<endDate>${DATE})(?:(?:[^/]* (?:DLY|TTL) |/(?!\w{1,3}-))(?<name>[^/]*[^/ ]))?(?! \d+NT)`,
  ),
  // CCR ZE HK1 JFK 15MAR 18MAR ICAR/ARR-1400/RT-1000/CF-H1234
  car: new RegExp(
    String.raw`^C[AC]R (?<vendor>[A-Z\d]{2}) ${STATUS} (?<city>[A-Z]{3}) (?<startDate>${DATE}) (?<endDate>${DATE})`,
  ),
  // RP/FRALH0100/FRALH0100 AA/SU 1MAR27/0915Z X7Q2LM
  recordLocator: /^RP\/.{1,80}\dZ ([A-Z\d]{6})$/m,
  airlineLocator: /(?: [A-Z\d]{2}\/| [GP]K\d .{9,30} (?=\w{6}$))([A-Z\d]{5,7})\b/,
};
