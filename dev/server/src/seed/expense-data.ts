import type { ServerContext } from '@business-travel/server/src/context';
import type { DemoData } from './demo-data';

export const seedExpenseData: (context: ServerContext, demo: DemoData) => Promise<void> = () =>
  Promise.resolve();
