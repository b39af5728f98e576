import * as v from 'valibot';
import { HttpUrlSettingSchema } from '../config-schemas';

export const EXPENSE_SETTINGS = { FRANKFURTER_URL: v.optional(HttpUrlSettingSchema) };
