import { DATE, DESIGNATOR, ROUTE, STATUS, TIME, type Grammar } from './fields';

const WEEKDAY = '[MTWQFJS1-7]';

export const SABRE: Grammar = {
  // AA 100Y 15MAR M JFKLHR*HK1 610P 620A 16MAR T /DCAA*X7Q2LM /E
  flight: new RegExp(
    String.raw`^${DESIGNATOR}[A-Z] (?<startDate>${DATE}) ${WEEKDAY} ${ROUTE}[ *]${STATUS} (?<startTime>${TIME}) ?(?<endTime>${TIME})\b`,
  ),
  // HHL HL HK1 LON IN16MAR T-OUT18MAR 2NT 1234 HILTON PADDINGTON 1A1KRAC -1/CF-3321
  hotel: new RegExp(
    String.raw`^HHL [A-Z\d]{2} ${STATUS} (?<city>[A-Z]{3}) IN(?<startDate>${DATE}) ${WEEKDAY}-OUT(?<endDate>${DATE}) \d+NT \d+ (?<name>[^/]+?)(?: \d[A-Z\d]{3,}| ?/|$)`,
  ),
  // CAR ZE 16MAR T HK1 LHR/18MAR/ICAR/ARR-0800/RET-1700/CF-H1234
  car: new RegExp(
    String.raw`^CAR (?<vendor>[A-Z]{2}) (?<startDate>${DATE}) ${WEEKDAY} ${STATUS} (?<city>[A-Z]{3}) ?/(?<endDate>${DATE})`,
  ),
  // A0B1.A0B1*AGT 0915/01MAR27 X7Q2LM H
  recordLocator: /^\w{3,4}\.\w{3,4}\*\w{3} \d{4}\/\w{7} ([A-Z\d]{6})\b/m,
  airlineLocator: /\/(?:[A-Z]{2}[A-Z\d]{2}\*|(?=\w{6}$))([A-Z\d]{5,7})\b/,
};
