import * as v from 'valibot';
import { defineLocalValue } from './local-value';

/** Server time minus device time. It corrects the timestamps of edits on a device with a wrong clock. */
export const clockOffsetMs = defineLocalValue('clock-offset-ms', v.number(), 0);
