import type { IsoDate } from '@business-travel/domain/time';

export interface PublishedRate {
  currency: string;
  /** Units of `currency` per unit of the source's base currency. */
  unitsPerBase: number;
  /** The date of publication. */
  date: IsoDate;
}

export interface ExchangeRateSource {
  /** Each currency's last rate on or before `date`, including the base currency. Empty if the source has none. */
  fetchRates(date: IsoDate): Promise<PublishedRate[]>;
}
