import { readdirSync, readFileSync } from 'node:fs';
import { LOCALES } from '@business-travel/domain/locales';
import { flattenObject, mapValues, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** A plural form may spell its number out, so `count` is optional. */
function readPlaceholders(path) {
  return mapValues(flattenObject(JSON.parse(readFileSync(path, 'utf8'))), (text) =>
    uniq(text.match(/\{\{(?!count\}).*?\}\}/g) ?? []).sort(),
  );
}

function expandPluralKeys(englishPlaceholders, locale) {
  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
  const entries = Object.entries(englishPlaceholders).flatMap(([key, placeholders]) =>
    pluralCategories.map((category) => [key.replace(PLURAL_SUFFIX, `_${category}`), placeholders]),
  );
  return Object.fromEntries(entries);
}

describe.each(['apps/mobile/src/i18n/locales', 'apps/server/src/i18n/locales'])('%s', (directory) => {
  describe.each(readdirSync(`${directory}/en`))('%s', (fileName) => {
    it.each(LOCALES)('has the keys, plural forms and placeholders that %s needs', (locale) => {
      const expected = expandPluralKeys(readPlaceholders(`${directory}/en/${fileName}`), locale);

      expect(readPlaceholders(`${directory}/${locale}/${fileName}`)).toEqual(expected);
    });
  });
});
