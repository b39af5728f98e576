import type { Session } from '@business-travel/domain/auth';
import type { IsoDate } from '@business-travel/domain/time';
import type { DemoPlans } from './trips';

export interface DemoData {
  /** The e-mail domain of the demo accounts. */
  domain: string;
  /** The date in Montevideo. */
  today: IsoDate;
  traveller: Session;
  manager: Session;
  plans: DemoPlans;
}
