import { readdirSync, readFileSync } from 'node:fs';
import { LOCALES } from '@business-travel/domain/locales';
import { flattenObject, mapValues, range, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function readTexts(path) {
  return flattenObject(JSON.parse(readFileSync(path, 'utf8')));
}

function listLocaleEntries(localeDirectory) {
  return readdirSync(localeDirectory).flatMap((fileName) =>
    Object.entries(readTexts(`${localeDirectory}/${fileName}`)),
  );
}

/** A plural form may spell its number out, so `count` has a test of its own. */
function readPlaceholders(path) {
  return mapValues(readTexts(path), (text) => uniq(text.match(/\{\{(?!count\}).*?\}\}/g) ?? []).sort());
}

function expandPluralKeys(englishPlaceholders, locale) {
  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
  const entries = Object.entries(englishPlaceholders).flatMap(([key, placeholders]) =>
    pluralCategories.map((category) => [key.replace(PLURAL_SUFFIX, `_${category}`), placeholders]),
  );
  return Object.fromEntries(entries);
}

/** True for Russian `_one`, which also covers 21, and false for Arabic `_two`. */
function coversSeveralCounts(key, locale) {
  const category = PLURAL_SUFFIX.exec(key)?.[1];
  if (!category) return false;
  const pluralRules = new Intl.PluralRules(locale);
  return range(200).filter((count) => pluralRules.select(count) === category).length > 1;
}

describe.each(['apps/mobile/src/i18n/locales', 'apps/server/src/i18n/locales'])('%s', (directory) => {
  describe.each(readdirSync(`${directory}/en`))('%s', (fileName) => {
    it.each(LOCALES)('has the keys, plural forms and placeholders that %s needs', (locale) => {
      const expected = expandPluralKeys(readPlaceholders(`${directory}/en/${fileName}`), locale);

      expect(readPlaceholders(`${directory}/${locale}/${fileName}`)).toEqual(expected);
    });
  });

  describe.each(LOCALES)('%s', (locale) => {
    it('has the same files as English', () => {
      expect(readdirSync(`${directory}/${locale}`)).toEqual(readdirSync(`${directory}/en`));
    });

    it('has no empty text', () => {
      const entries = listLocaleEntries(`${directory}/${locale}`);

      expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
    });

    it('shows the count in each plural form that covers several counts', () => {
      const entries = listLocaleEntries(`${directory}/${locale}`).filter(([key]) =>
        coversSeveralCounts(key, locale),
      );

      expect(entries.filter(([, text]) => !text.includes('{{count}}'))).toEqual([]);
    });
  });
});
