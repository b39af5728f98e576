import * as v from 'valibot';
import { HttpUrlSettingSchema } from '../config-schemas';

export const GUIDE_SETTINGS = {
  WIKIVOYAGE_URL: v.optional(
    v.pipe(HttpUrlSettingSchema, v.includes('{language}', 'must contain {language}')),
  ),
};
