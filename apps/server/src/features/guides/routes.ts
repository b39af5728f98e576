import { GuideLanguageSchema, GuideStatusSchema } from '@business-travel/domain/guides';
import { LocaleSchema } from '@business-travel/domain/locales';
import { CitySchema, LatitudeSchema, LongitudeSchema } from '@business-travel/domain/places';
import { round } from 'es-toolkit';
import * as v from 'valibot';
import { defineRoute, type Route } from '../../http';
import { requestGuide } from './guide-cache';

/** Rounds to about 1 km, so that requests for one city share a cache entry. */
const DegreesSchema = v.pipe(
  v.string(),
  v.decimal(),
  v.transform((text) => round(Number(text), 2)),
);

export const guideRoutes: Route[] = [
  defineRoute(
    {
      method: 'GET',
      path: '/guides',
      summary: 'Get the guide to a city, and start building it if needed',
      query: v.object({
        name: CitySchema.entries.name,
        lat: v.pipe(DegreesSchema, LatitudeSchema),
        lng: v.pipe(DegreesSchema, LongitudeSchema),
        locale: LocaleSchema,
      }),
      response: GuideStatusSchema,
    },
    ({ context, user, query: { locale, ...city } }) =>
      requestGuide(context, user.id, {
        ...city,
        language: v.is(GuideLanguageSchema, locale) ? locale : 'en',
      }),
  ),
];
