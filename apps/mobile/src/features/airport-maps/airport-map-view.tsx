import { toLngLat } from '@business-travel/domain/base-map';
import { findGate, type AirportMap, type AirportPlaceKind } from '@business-travel/domain/maps';
import { getDistanceM } from '@business-travel/domain/places';
import { createAirportRouter, findDefaultOrigin } from '@business-travel/routing/airport-router';
import { compact, maxBy, minBy, uniq } from 'es-toolkit';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapCamera, MapMarker, MapSymbol } from '../../ports/map-view';
import { GateBadge, useTheme } from '../../ui';
import { createCenteredCamera, createFittingCamera, MapFrame, PlaceMarker, useRouteLine } from '../base-map';
import { KindFilters, LevelPicker } from './airport-controls';
import { useAirportItems, type AirportItem } from './airport-items';
import { buildAirportOverlay } from './airport-overlay';
import { AirportDirections, AirportOverview } from './airport-panel';
import { AirportSearch } from './airport-search';
import type { AirportVisit } from './airport-visits';

const DEFAULT_KINDS: AirportPlaceKind[] = ['gate', 'security', 'lounge', 'food'];
const GATE_ZOOM = 16.3;

/** The levels that have places, from the top, and the one that has the most. */
function summarizeLevels(items: AirportItem[]): { levels: number[]; mainLevel: number } {
  const itemLevels = items.flatMap((item) => item.levels);
  const levels = uniq(itemLevels).sort((first, second) => second - first);
  return {
    levels,
    mainLevel: maxBy(levels, (level) => itemLevels.filter((other) => other === level).length) ?? 0,
  };
}

interface AirportMapViewProps {
  visit: AirportVisit;
  airportMap: AirportMap;
  action: ReactNode;
}

export function AirportMapView({ visit, airportMap, action }: AirportMapViewProps): ReactElement {
  const { t } = useTranslation('maps');
  const theme = useTheme();
  const { arrivalGate, departureGate } = visit;
  const items = useAirportItems(airportMap);
  const findRoute = useMemo(() => createAirportRouter(airportMap), [airportMap]);
  const [chosenOrigin, setChosenOrigin] = useState<AirportItem | null>(null);
  const [chosenDestination, setChosenDestination] = useState<AirportItem | null>(null);
  const [chosenLevel, setChosenLevel] = useState<number | null>(null);
  const [kinds, setKinds] = useState(DEFAULT_KINDS);
  const [searchTarget, setSearchTarget] = useState<'origin' | 'destination' | null>(null);

  const flightGate = useMemo(() => findGate(items, departureGate ?? ''), [items, departureGate]);
  const destination = chosenDestination ?? flightGate;
  const isFlightGate = destination?.key === flightGate?.key;
  const origin = useMemo(
    () =>
      chosenOrigin ??
      findGate(items, arrivalGate ?? '') ??
      (destination && findDefaultOrigin(airportMap, items, destination)),
    [chosenOrigin, airportMap, items, arrivalGate, destination],
  );
  const route = useMemo(
    () => origin && destination && findRoute(origin, destination),
    [findRoute, origin, destination],
  );
  const { levels, mainLevel } = useMemo(() => summarizeLevels(items), [items]);
  const focusedItem = destination ?? origin;
  const level = chosenLevel ?? focusedItem?.levels[0] ?? mainLevel;
  const overlay = useMemo(
    () => buildAirportOverlay(airportMap, theme, kinds, level),
    [airportMap, theme, kinds, level],
  );

  function getCamera(): MapCamera {
    if (origin && destination)
      return createFittingCamera([toLngLat(origin), ...(route?.line ?? []), toLngLat(destination)]);
    if (focusedItem) return createCenteredCamera(focusedItem, GATE_ZOOM);
    const gatePositions = items.filter(({ kind }) => kind === 'gate').map(toLngLat);
    return createFittingCamera(
      gatePositions.length > 0
        ? gatePositions
        : airportMap.terminals.flatMap(({ geometry }) => geometry.coordinates.flat()),
    );
  }

  function createMarker(item: AirportItem, index: number): MapMarker {
    const view =
      item === destination && item.kind === 'gate' ? (
        <GateBadge gate={(isFlightGate ? departureGate : item.name) ?? ''} />
      ) : (
        <PlaceMarker icon={item.icon} tone={item.tone} title={item.title} />
      );
    return { id: `${index}/${item.key}`, coordinates: item, view };
  }

  function selectDestination(item: AirportItem | null): void {
    setChosenDestination(item);
    setChosenLevel(null);
  }

  function selectSymbol(symbol: MapSymbol): void {
    const item = minBy(
      items.filter(({ kind }) => kind === symbol.kind),
      (candidate) => getDistanceM(candidate, symbol),
    );
    if (item) selectDestination(item);
  }

  const searchLabel = t('search.label', { name: visit.airport });
  return (
    <>
      <MapFrame
        showsStreets={false}
        overlay={overlay}
        focus={{ key: `${origin?.key},${destination?.key}`, camera: getCamera() }}
        line={useRouteLine(route)}
        markers={compact([origin, destination]).map(createMarker)}
        searchLabel={searchLabel}
        action={action}
        notices={<KindFilters places={items} selectedKinds={kinds} onChange={setKinds} />}
        controls={
          levels.length > 1 && <LevelPicker levels={levels} selectedLevel={level} onSelect={setChosenLevel} />
        }
        onOpenSearch={() => setSearchTarget('destination')}
        onPressSymbol={selectSymbol}
      >
        {destination ? (
          <AirportDirections
            visit={visit}
            origin={origin}
            destination={destination}
            isFlightGate={isFlightGate}
            route={route}
            onChangeOrigin={() => setSearchTarget('origin')}
            onClose={() => selectDestination(null)}
          />
        ) : (
          <AirportOverview visit={visit} onSearch={() => setSearchTarget('destination')} />
        )}
      </MapFrame>
      {searchTarget && (
        <AirportSearch
          title={searchTarget === 'origin' ? t('start.choose') : searchLabel}
          airportMap={airportMap}
          items={searchTarget === 'origin' ? items.filter(({ key }) => key !== destination?.key) : items}
          reference={origin ?? destination}
          onSelect={searchTarget === 'origin' ? setChosenOrigin : selectDestination}
          onClose={() => setSearchTarget(null)}
        />
      )}
    </>
  );
}
