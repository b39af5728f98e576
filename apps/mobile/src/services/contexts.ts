import { createContext, use, type Context } from 'react';
import type { AppAdapters } from '../ports';
import type { AccountServices } from './account-services';
import type { AppServices } from './app-services';

export const AppServicesContext = createContext<AppServices | null>(null);
export const AccountContext = createContext<AccountServices | null>(null);

export function useRequiredContext<TValue>(context: Context<TValue | null>, contextName: string): TValue {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}

export function useAdapters(): AppAdapters {
  return useAppServices().adapters;
}

/** Available on signed-in screens. */
export function useAccountServices(): AccountServices {
  return useRequiredContext(AccountContext, 'AccountContext');
}
