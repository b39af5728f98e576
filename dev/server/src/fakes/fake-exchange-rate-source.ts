import { addDays, type IsoDate } from '@business-travel/domain/time';
import type {
  ExchangeRateSource,
  PublishedRate,
} from '@business-travel/server/src/ports/exchange-rate-source';

function getLastWeekday(date: IsoDate): IsoDate {
  const isWeekend = [0, 6].includes(new Date(date).getUTCDay());
  return isWeekend ? getLastWeekday(addDays(date, -1)) : date;
}

/** Publishes the same invented rates on every weekday. */
export class FakeExchangeRateSource implements ExchangeRateSource {
  readonly unitsPerDollar: Record<string, number> = {
    USD: 1,
    AED: 3.67,
    AUD: 1.5,
    BRL: 5.4,
    CAD: 1.38,
    CHF: 0.85,
    CNY: 7.1,
    EUR: 0.92,
    GBP: 0.8,
    JOD: 0.71,
    JPY: 150,
    KRW: 1380,
    PLN: 3.9,
    RUB: 85,
    SEK: 10.4,
    SGD: 1.3,
    UYU: 40,
  };

  fetchRates(requestedDate: IsoDate): Promise<PublishedRate[]> {
    const date = getLastWeekday(requestedDate);
    return Promise.resolve(
      Object.entries(this.unitsPerDollar).map(([currency, unitsPerBase]) => ({
        currency,
        unitsPerBase,
        date,
      })),
    );
  }
}
