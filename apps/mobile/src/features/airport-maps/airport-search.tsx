import { expandGateLabel, normalizeGate, type AirportMap } from '@business-travel/domain/maps';
import { getDistanceM, type Coordinates } from '@business-travel/domain/places';
import { matchesSearchQuery } from '@business-travel/domain/text';
import { sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapSearchModal } from '../base-map';
import { addTerminalName, type AirportItem } from './airport-items';

interface AirportSearchProps {
  title: string;
  airportMap: AirportMap;
  items: AirportItem[];
  /** Equal matches are ordered by their distance from here. */
  reference: Coordinates | null;
  onSelect: (item: AirportItem) => void;
  onClose: () => void;
}

const MAX_RESULT_COUNT = 30;

/** Lower is better, and Infinity is no match. */
function getMatchRank({ kind, name, title, subtitle }: AirportItem, query: string): number {
  const expectedGate = normalizeGate(query);
  const gates = kind === 'gate' && expectedGate !== '' ? expandGateLabel(name ?? '') : [];
  if (gates.includes(expectedGate)) return 0;
  if (gates.some((gate) => gate.startsWith(expectedGate))) return 1;
  return matchesSearchQuery(`${title} ${subtitle ?? ''}`, query) ? 2 : Infinity;
}

export function AirportSearch({
  airportMap,
  items,
  reference,
  ...modalProps
}: AirportSearchProps): ReactElement {
  const { t } = useTranslation('maps');
  const [query, setQuery] = useState('');
  const matches = items
    .map((item) => ({
      item,
      rank: getMatchRank(item, query),
      distanceM: reference ? getDistanceM(reference, item) : 0,
    }))
    .filter(({ rank }) => rank < Infinity);
  const results = sortBy(matches, ['rank', 'distanceM'])
    .slice(0, MAX_RESULT_COUNT)
    .map(({ item }) => addTerminalName(airportMap, item));
  return (
    <MapSearchModal
      {...modalProps}
      searchLabel={t('airport.searchHint')}
      query={query}
      items={results}
      onChangeQuery={setQuery}
    />
  );
}
