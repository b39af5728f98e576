import type { NotificationPayload } from '@business-travel/domain/notifications';
import type { Coordinates } from '@business-travel/domain/places';
import type { ComponentType } from 'react';
import type { AccountServices } from './account-services';
import type { AppServices } from './app-services';
import type { SlotProps } from './slots';

/** What a feature adds to the app besides its routes. Everything except `slots` runs outside React. */
export interface AppFeature {
  /** Components that appear inside the screens of other features. */
  slots?: { [TName in keyof SlotProps]?: ComponentType<SlotProps[TName]> };
  /** A tab of trip detail. Its route file in `trips/[tripId]/` has the same name. */
  tripTab?: 'documents' | 'expenses' | 'journal' | 'guide';
  /** Runs once while the bundle loads, for example to define a background task. */
  initializeApp?: (services: AppServices) => void;
  /** Runs when an account opens. The returned function runs when it closes. */
  startAccountWork?: (account: AccountServices) => () => void;
  /** Runs after each successful sync, also in the background, one call at a time. */
  runAfterSync?: (account: AccountServices) => Promise<void>;
  /** Runs when the user presses an action button on a notification. */
  handleNotificationAction?: (
    account: AccountServices,
    actionId: string,
    payload: NotificationPayload,
  ) => Promise<void>;
  /** Resolves to the duration of an offline route, or to null when the feature has no map for it. */
  findTravelDurationMs?: (
    account: AccountServices,
    journey: { from: Coordinates; to: Coordinates; profile: 'foot' | 'car' },
  ) => Promise<number | null>;
  /** Counts what the server lacks besides unsynced records, for the sign-out warning. */
  countUnsentItems?: (account: AccountServices) => Promise<number>;
  /** Runs at sign-out, for data outside the account's database and file directory. */
  eraseAccountData?: (account: AccountServices) => Promise<void>;
}
