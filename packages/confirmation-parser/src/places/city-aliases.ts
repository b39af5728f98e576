import { normalizeSearchText } from '@business-travel/domain/text';
import { once } from 'es-toolkit';
import cityAliases from '../../data/city-aliases.json' with { type: 'json' };

const getNamesByAlias = once(
  () =>
    new Map(
      Object.entries(cityAliases).flatMap(([name, aliases]) =>
        aliases
          .toLowerCase()
          .split('|')
          .flatMap((alias) => [alias, normalizeSearchText(alias)])
          .map((alias) => [alias, name] as const),
      ),
    ),
);

/** The name that the reference data has for `name`, which must be in lower case. */
export function resolveCityAlias(name: string): string {
  return getNamesByAlias().get(name) ?? name;
}
