import type { AppFeature } from '../services';
import { importsFeature } from './imports';
import { settingsFeature } from './settings';
import { syncStatusFeature } from './sync-status';
import { tripsFeature } from './trips';

/** The order here is the order of the tabs and of the components in each slot. */
export const FEATURES: AppFeature[] = [tripsFeature, syncStatusFeature, importsFeature, settingsFeature];
